import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import Papa from 'papaparse';
import {peopleIn} from '../../domain/clients/importing.js';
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

function readCsv(bytes) {
  const text = textOf(bytes).replace(/\r+\n?/g, '\n');
  const parse = (delimiter, preview) => Papa.parse(text, {delimiter, preview});
  // A title above the header misleads Papa Parse's own guess, so the header decides.
  const {data, errors} = parse(
    SEPARATORS.find((each) => peopleIn(parse(each, HEADER_WITHIN_ROWS).data)),
  );
  const unclosed = errors.find(({type}) => type === 'Quotes');
  if (unclosed) {
    throw badFile(
      `Row ${unclosed.row + 1} has a quotation mark that isn’t closed. Remove it and choose the file again.`,
    );
  }
  return [{table: data}];
}

/** Each sheet of a CSV file or an xlsx workbook, as `{sheet, table}`. */
export const readSheets = (filename, bytes) =>
  /\.xlsx$/i.test(filename) ? readWorkbook(bytes) : readCsv(bytes);
