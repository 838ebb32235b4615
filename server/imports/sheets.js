import {once} from 'node:events';
import {Worker} from 'node:worker_threads';
import Papa from 'papaparse';
import {invalid} from '../errors.js';

const SEPARATORS = [',', ';', '\t', '|'];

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

// A title above the header misleads Papa Parse's own guess, so the header decides.
function separatorOf(text) {
  const header = text
    .split('\n')
    .filter((line) => /mail/i.test(line) && !line.includes('@'))
    .join('');
  const count = (separator) => header.split(separator).length;
  return SEPARATORS.toSorted((a, b) => count(b) - count(a))[0];
}

function readCsv(bytes) {
  const text = textOf(bytes).replace(/\r+\n?/g, '\n');
  const {data, errors} = Papa.parse(text, {delimiter: separatorOf(text)});
  if (errors.length > 0) {
    throw badFile(
      `Row ${errors[0].row + 1} has a quotation mark that isn’t closed. Remove it and choose the file again.`,
    );
  }
  return [{table: data}];
}

/** Each sheet of a CSV file or an xlsx workbook, as `{sheet, table}`. */
export const readSheets = (filename, bytes) =>
  /\.xlsx$/i.test(filename) ? readWorkbook(bytes) : readCsv(bytes);
