import {
  peopleIn,
  planImport,
  ROW_LIMIT,
} from '../../domain/clients/importing.js';
import {LIMITS, sizeText} from '../../domain/limits.js';
import {withUserLock} from '../accounts/users.js';
import {Refusal} from '../errors.js';
import {queueInviteEmails} from '../invites/emailing.js';
import {findOwnClients, inviteNewClients} from '../invites/issuing.js';
import {badFile, readSheets} from './sheets.js';

async function plan(services, pro, people) {
  const emails = people
    .map(({email}) => email.toLowerCase())
    .filter((email) => !email.includes('\0'));
  const clients = await findOwnClients(services, pro, emails);
  return planImport(people, {clients, ownEmail: pro.email});
}

async function uploadOf(request) {
  const part = request.isMultipart() && (await request.file());
  if (!part) throw badFile('Choose a CSV file or an .xlsx workbook.');
  const bytes = await part.toBuffer();
  if (part.file.truncated) {
    const limit = sizeText(LIMITS.importBytes);
    throw new Refusal(413, 'too_large', `The limit for a list is ${limit}.`);
  }
  return {filename: part.filename, bytes};
}

function peopleOf(sheets) {
  const lists = sheets
    .map(({sheet, table}) => ({sheet, people: peopleIn(table)}))
    .filter(({people}) => people);
  if (lists.length === 0) {
    throw badFile(
      'No row has the headings “Name” and “Email”. Add them above the list; “First name” and “Last name” work too.',
    );
  }
  const all = lists.flatMap(({sheet, people}) =>
    lists.length > 1 ? people.map((person) => ({...person, sheet})) : people,
  );
  if (all.length === 0) throw badFile('There is nobody under the headings.');
  if (all.length > LIMITS.importRows)
    throw badFile(`${ROW_LIMIT} Split the list and import each part.`);
  return all;
}

/** What importing the uploaded file would do, row by row. Saves nothing. */
export async function previewImport(services, request) {
  const {filename, bytes} = await uploadOf(request);
  const people = peopleOf(await readSheets(filename, bytes));
  return {rows: await plan(services, request.user, people)};
}

/** Invites those who aren't clients yet, so a repeat adds nobody. */
export const importClients = (outer, pro, {people, sendEmails}) =>
  withUserLock(outer, pro, async (services) => {
    const rows = await plan(services, pro, people);
    const fresh = rows.filter(({result}) => result === 'new');
    if (fresh.length > 0) {
      const clientIds = await inviteNewClients(services, pro, fresh);
      if (sendEmails) await queueInviteEmails(services, clientIds);
    }
    return {added: fresh.length, skipped: rows.length - fresh.length};
  });
