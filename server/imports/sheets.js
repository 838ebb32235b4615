import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import Papa from 'papaparse';
import {peopleIn, ROW_LIMIT} from '../../domain/clients/importing.js';
import {LIMITS} from '../../domain/limits.js';
import {invalid} from '../errors.js';

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 50;

export const badFile = (file) => invalid({file}, 'unreadable_file');

async function readWorkbook(bytes) {
  const thread = new Worker(new URL('workbookThread.js', import.meta.url), {
    workerData: bytes,
    resourceLimits: {maxOldGenerationSizeMb: 128},
  });
  try {
    return (await once(thread, 'message'))[0];
  } catch {
    throw badFile(
      'This workbook is damaged, has a password or is too large to open. Save the client list as “CSV UTF-8” and choose that.',
    );
  } finally {
    await thread.terminate();
  }
}

function textOf(bytes) {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw badFile(
      'This file isn’t UTF-8 text, so names could come out wrong. Save it as “CSV UTF-8” or as an .xlsx workbook.',
    );
  }
}

/** Parses up to `maxRows` rows (0 for all), or LIMITS.importCells cells. `rest` is the text after them. */
function parseRows(text, delimiter, maxRows = 0) {
  const table = [];
  let cellCount = 0;
  let endIndex = 0;
  let unclosedRow = null;
  Papa.parse(text, {
    delimiter,
    preview: maxRows,
    // Fast mode would split the whole text into lines first.
    fastMode: false,
    step({data: cells, errors, meta}, parser) {
      cellCount += cells.length;
      if (cellCount > LIMITS.importCells) {
        parser.abort();
        return;
      }
      table.push(cells);
      endIndex = meta.cursor;
      if (errors.some(({type}) => type === 'Quotes'))
        unclosedRow ??= table.length;
    },
  });
  return {table, unclosedRow, rest: text.slice(endIndex)};
}

function readCsv(bytes) {
  const text = textOf(bytes).replace(/\r+\n?/g, '\n');
  // A title above the header misleads Papa Parse's own guess, so the header decides.
  const delimiter = SEPARATORS.find((each) =>
    peopleIn(parseRows(text, each, HEADER_WITHIN_ROWS).table),
  );
  const {table, unclosedRow, rest} = parseRows(text, delimiter);
  if (unclosedRow) {
    throw badFile(
      `Row ${unclosedRow} has a quotation mark that isn’t closed. Remove it and choose the file again.`,
    );
  }
  // A spreadsheet may export a million empty rows after the list.
  if (/[^\s,;|"]/.test(rest)) {
    throw badFile(
      `${ROW_LIMIT} Its file may have ${LIMITS.importCells.toLocaleString('en-GB')} cells. Split the list and import each part.`,
    );
  }
  return [{table}];
}

/** Each sheet of a CSV file or an xlsx workbook, as `{sheet, table}`. */
export const readSheets = (filename, bytes) =>
  /\.xlsx$/i.test(filename) ? readWorkbook(bytes) : readCsv(bytes);
