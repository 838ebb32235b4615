import {dateIn} from '../../domain/dates.js';
import {getRangeError, MAX_MEASURES} from '../../domain/measures/schema.js';
import {fold} from '../../domain/search.js';
import {changeRecord} from '../clients/records.js';
import {forbidden, invalid, Refusal} from '../errors.js';
import {getMeasure, listMeasures} from './queries.js';

/** `numbersByField` maps request field names to numbers; nulls are skipped. */
function requireInRange(preset, numbersByField) {
  for (const [field, value] of Object.entries(numbersByField)) {
    const message = value !== null && getRangeError(preset, value);
    if (message) throw invalid({[field]: message});
  }
}

function requireValidTarget(preset, {target, criterionStage}) {
  requireInRange(preset, {target});
  if (criterionStage !== null && target === null)
    throw invalid({target: 'Enter a target to use it as a criterion.'});
}

function requireUniqueName(measures, name) {
  if (measures.some((measure) => fold(measure.name) === fold(name))) {
    throw invalid({
      name: 'This client already has a measure with this name. Add a side or another detail.',
    });
  }
}

export const createMeasure = (outer, pro, clientId, {firstValue, ...fields}) =>
  changeRecord(outer, clientId, async (services, client) => {
    const {db, clock} = services;
    const measures = await listMeasures(services, clientId);
    if (measures.length >= MAX_MEASURES) {
      const message = `A client can have at most ${MAX_MEASURES} measures.`;
      throw new Refusal(400, 'too_many_measures', message);
    }
    requireUniqueName(measures, fields.name);
    requireInRange(fields.preset, {firstValue});
    requireValidTarget(fields.preset, fields);

    const {id} = await db
      .insertInto('measures')
      .values({...fields, clientId})
      .returning('id')
      .executeTakeFirstOrThrow();
    if (firstValue !== null) {
      const date = dateIn(clock.now(), client.tz);
      await db
        .insertInto('measureValues')
        .values({measureId: id, date, value: firstValue, recordedBy: pro.id})
        .execute();
    }
    return getMeasure(services, id);
  });

/** Runs `change(services, measure)` with the record locked. Returns the updated measure. */
const changeMeasure = (outer, clientId, measureId, change) =>
  changeRecord(outer, clientId, async (services) => {
    await change(services, await getMeasure(services, measureId));
    return getMeasure(services, measureId);
  });

export const updateMeasure = (outer, clientId, measureId, fields) =>
  changeMeasure(outer, clientId, measureId, async (services, measure) => {
    if (fold(fields.name) !== fold(measure.name))
      requireUniqueName(await listMeasures(services, clientId), fields.name);
    requireValidTarget(measure.preset, fields);
    await services.db
      .updateTable('measures')
      .set(fields)
      .where('id', '=', measureId)
      .execute();
  });

export const deleteMeasure = (outer, clientId, measureId) =>
  changeRecord(outer, clientId, ({db}) =>
    db.deleteFrom('measures').where('id', '=', measureId).execute(),
  );

function requireOwnValue(measure, valueId) {
  if (!measure.values.some(({id}) => id === valueId)) throw forbidden();
}

/** Inserts a value, or updates the one with `valueId`. A repeated insert is a no-op. */
export const saveValue = (
  outer,
  pro,
  client,
  {measureId, valueId, date, value},
) =>
  changeMeasure(outer, client.id, measureId, async ({db, clock}, measure) => {
    if (valueId) requireOwnValue(measure, valueId);
    requireInRange(measure.preset, {value});
    if (date > dateIn(clock.now(), client.tz))
      throw invalid({date: 'Choose today or an earlier date.'});

    const valueOnDate = measure.values.find((other) => other.date === date);
    if (!valueId && valueOnDate?.value === value) return;
    if (valueOnDate && valueOnDate.id !== valueId) {
      throw invalid({
        date: 'This date already has a value. Correct that one, or choose another date.',
      });
    }

    const row = {measureId, date, value, recordedBy: pro.id};
    const query = valueId
      ? db.updateTable('measureValues').set(row).where('id', '=', valueId)
      : db.insertInto('measureValues').values(row);
    await query.execute();
  });

export const deleteValue = (outer, clientId, {measureId, valueId}) =>
  changeMeasure(outer, clientId, measureId, async ({db}, measure) => {
    requireOwnValue(measure, valueId);
    await db.deleteFrom('measureValues').where('id', '=', valueId).execute();
  });
