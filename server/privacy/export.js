import {buffer} from 'node:stream/consumers';
import {ZipArchive} from 'archiver';
import {CompiledQuery} from 'kysely';
import {fileOf} from '../media/folder.js';
import {streamLogsCsv} from '../progress/csv.js';
import {rateLimit} from '../rateLimits.js';
import {ACCOUNT, PRACTICE, RECORD, RECORD_NOTES} from './exportContents.js';

const downloads = rateLimit({
  name: 'exports',
  points: 30,
  seconds: 3600,
  message: 'The limit is 30 downloads an hour.',
});

const READ_ME = `Records from Stepwell

Each .json file lists one kind of record, and opens in a text editor or a web
browser. Times are in UTC and loads are in kilograms. Photos and videos are in
the media folder, under the names that the records give them.

A client's own download also has logs.csv: each set of each workout, for a
spreadsheet, in the client's time zone.

These files may hold health information, so keep them somewhere safe.
`;

const findUploads = ({db}, urls) =>
  db
    .selectFrom('media')
    .select('url')
    .where((row) => row('url', '=', row.fn.any(row.val(urls))))
    .execute();

async function readFiles({db}, queries, ...parameters) {
  const files = {};
  for (const [name, query] of Object.entries(queries))
    files[name] = (
      await db.executeQuery(CompiledQuery.raw(query, parameters))
    ).rows;
  return files;
}

/** A zip stream of the rows in `files`, the uploads that they name and, if given, `logsCsv`. */
async function createZip(services, files, logsCsv) {
  const {log} = services;
  const zip = new ZipArchive();
  zip.on('warning', (err) =>
    log.error({err}, 'A file is missing from MEDIA_DIR'),
  );
  zip.append(READ_ME, {name: 'README.txt'});
  if (logsCsv) zip.append(logsCsv, {name: 'logs.csv'});

  const urls = new Set();
  for (const [name, rows] of Object.entries(files)) {
    zip.append(JSON.stringify(rows, null, 2), {name: `${name}.json`});
    for (const {mediaUrl} of rows) if (mediaUrl) urls.add(mediaUrl);
  }
  for (const {url} of await findUploads(services, [...urls]))
    zip.file(fileOf(services, url), {name: url, store: true});

  // It settles only once the caller has read the stream, which gets the error too.
  zip.finalize().catch((err) => log.error({err}, 'A download broke off'));
  return zip;
}

// Buffered, so that a failed query fails the request before the zip starts.
const readLogsCsv = async (services, client, {units}) =>
  buffer(await streamLogsCsv(services, client, {units, decimal: 'point'}));

export async function exportOwnData(services, user) {
  await downloads.spend(services, user.id);
  const accountFiles = await readFiles(services, ACCOUNT, user.id);
  if (user.role === 'pro') {
    const practiceFiles = await readFiles(services, PRACTICE, user.id);
    return createZip(services, {...accountFiles, ...practiceFiles});
  }
  const client = {id: user.clientId, tz: user.tz};
  const recordFiles = await readFiles(services, RECORD, client.id);
  const logsCsv = await readLogsCsv(services, client, user);
  return createZip(services, {...accountFiles, ...recordFiles}, logsCsv);
}

export async function exportRecord(services, pro, clientId) {
  await downloads.spend(services, pro.id);
  return createZip(services, {
    ...(await readFiles(services, RECORD, clientId)),
    ...(await readFiles(services, RECORD_NOTES, clientId, pro.id)),
  });
}
