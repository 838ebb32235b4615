import {Readable} from 'node:stream';
import {stringify} from 'csv-stringify/sync';
import memoize from 'lodash/memoize.js';
import {dateIn, timeIn} from '../../domain/dates.js';
import {entriesFor} from '../../domain/logs/entries.js';
import {targetsOn} from '../../domain/logs/targets.js';
import {fromKg} from '../../domain/numbers.js';
import {prepared} from '../database/prepared.js';
import {LOG_COLUMNS, requireWorkout} from '../logs/queries.js';

// Where the decimal separator is a comma, Excel splits columns on semicolons.
const DIALECTS = {
  point: {delimiter: ','},
  comma: {
    delimiter: ';',
    cast: {number: (value) => String(value).replace('.', ',')},
  },
};

export const DECIMAL_SEPARATORS = Object.keys(DIALECTS);

const findAllLogs = prepared(`
  select ${LOG_COLUMNS} from logs l
  where l.client_id = $1 order by l.due_date, l.completed_at, l.id`);

/** Maps each column's header to a function of a row `{log, title, item, set, setNumber, skipReason}`. */
function defineColumns({tz, units}) {
  const formatInstant = (instant) =>
    instant && `${dateIn(instant, tz)} ${timeIn(instant, tz)}`;
  return {
    Date: ({log}) => log.dueDate,
    Completed: ({log}) => formatInstant(log.completedAt),
    Programme: ({title}) => title,
    Version: ({log}) => log.programmeVersion,
    Workout: ({log}) => log.workoutName,
    Exercise: ({item}) => item.name,
    Side: ({item}) => item.side,
    Resistance: ({item}) => item.resistance,
    Set: ({setNumber}) => setNumber,
    Reps: ({set}) => set?.reps,
    Seconds: ({set}) => set?.seconds,
    Metres: ({set}) => set?.metres,
    [`Load (${units})`]: ({set}) => fromKg(set?.loadKg, units),
    'Target sets': ({item}) => item.sets,
    'Target reps': ({item}) => item.targetReps,
    'Target seconds': ({item}) => item.targetSeconds,
    'Target metres': ({item}) => item.targetMetres,
    [`Target load (${units})`]: ({item}) => fromKg(item.targetLoadKg, units),
    Skipped: ({skipReason}) => skipReason,
    Effort: ({log}) => log.effort,
    Pain: ({log}) => log.pain,
    Comment: ({log}) => log.comment,
    'Logged in clinic by': ({log}) => log.loggedByName,
    Corrected: ({log}) => formatInstant(log.correctedAt),
    'Log ID': ({log}) => log.id,
  };
}

/** One row per set done, and one per skipped exercise. */
const listRows = (log, {version, workout}) =>
  targetsOn(version, workout, log.dueDate).flatMap((item) => {
    const row = {log, item, title: version.title};
    const sets = entriesFor(item, log.entries);
    if (sets.length === 0) {
      const skip = log.skips.find(({order}) => order === item.order);
      return [{...row, skipReason: skip?.reason ?? 'no reason given'}];
    }
    return sets.map((set, index) => ({...row, set, setNumber: index + 1}));
  });

/** A stream of all of a client's logs as CSV, oldest first. */
export async function streamLogsCsv(services, client, {units, decimal}) {
  const logs = await findAllLogs(services.db, client.id);
  const columns = defineColumns({tz: client.tz, units});
  const toRecord = (row) =>
    Object.values(columns).map((getCell) => getCell(row));
  const options = {
    ...DIALECTS[decimal],
    escape_formulas: true,
    record_delimiter: 'windows',
    // Quoting keeps a text in one cell whatever line breaks it contains.
    quoted_string: true,
  };
  const loadWorkout = memoize(
    (log) => requireWorkout(services, log),
    (log) => `${log.programmeVersion}:${log.workoutId}`,
  );

  async function* generateChunks() {
    // Without the byte order mark, Excel does not decode the file as UTF-8.
    yield stringify([Object.keys(columns)], {...options, bom: true});
    for (const log of logs) {
      yield stringify(
        listRows(log, await loadWorkout(log)).map(toRecord),
        options,
      );
    }
  }
  return Readable.from(generateChunks());
}
