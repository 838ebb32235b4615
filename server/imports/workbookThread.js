// Reads a workbook in a thread of its own, whose memory is capped: a small file
// can unpack to gigabytes, or hold one cell a million rows down.
import {parentPort, workerData} from 'node:worker_threads';
import {unzipSync} from 'fflate';
import readWorkbook from 'read-excel-file/universal';

const MOST_UNPACKED_BYTES = 50_000_000;
const MAX_ENTRY_COUNT = 1000;

let unpackedBytes = 0;
let entryCount = 0;
unzipSync(workerData, {
  filter({originalSize}) {
    unpackedBytes += originalSize;
    entryCount += 1;
    return false;
  },
});
if (unpackedBytes > MOST_UNPACKED_BYTES)
  throw new RangeError('The workbook is too large once unpacked.');
if (entryCount > MAX_ENTRY_COUNT)
  throw new RangeError(
    `The workbook has ${entryCount} zip entries; the limit is ${MAX_ENTRY_COUNT}.`,
  );

const sheets = await readWorkbook(new Blob([workerData]));
parentPort.postMessage(sheets.map(({sheet, data}) => ({sheet, table: data})));
