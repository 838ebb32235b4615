// From a spreadsheet's cells to the people in it, and what importing each would do.
import {email, personName, text, z} from '../fields.js';
import {LIMITS} from '../limits.js';
import {fold} from '../search.js';
import {OWN_ADDRESS, profileSchema} from './schema.js';

export const ROW_RESULTS = ['new', 'known', 'archived', 'repeated', 'problem'];

export const ROW_LIMIT = `An import holds at most ${LIMITS.importRows.toLocaleString('en-GB')} clients.`;

export const importedPersonSchema = z.object({
  name: personName,
  email,
  phone: text(40).default(''),
  goals: profileSchema.shape.goals.default(''),
});

// Matched against a heading's letters alone, after any "client" or "patient".
const HEADINGS = {
  email: /^(primary|contact|home|personal|work)?e?mail(address|value)?$/,
  firstName: /^(first|given|fore)(names?)?$/,
  lastName: /^(last|family|sur)(name)?$/,
  name: /^((full|display|contact)?names?|client|patient|customer)$/,
  phone:
    /^(primary|contact|home)?(mobile|cell|tel|(tele|mobile|cell)?phone)(number|no|value)?$/,
  goals: /^goals?$/,
};

// What spreadsheets and databases write for "nothing here".
const BLANK = /^(-+|–|—|#?n\/a|#(ref|value|name|div\/0)[!?]|\\N)$/i;
const BLANK_WORDS = ['NULL', 'NA', 'NaN', 'None', 'null'];

function cellText(cell) {
  const written = String(cell ?? '')
    .normalize('NFC')
    .replace(/[\u200b\ufeff]|(?!\s)\p{Cc}/gu, '')
    .replace(/\u00a0/g, ' ')
    .replace(/\r\n?/g, '\n')
    .trim()
    .replace(/^="(.*)"$/, '$1');
  return BLANK.test(written) || BLANK_WORDS.includes(written) ? '' : written;
}

function columnsOf(cells) {
  const headings = cells.map((cell) =>
    fold(cell)
      .replace(/\([^()]*\)|[^a-z]/g, '')
      .replace(/^(client|patient|customer)(s(?!ur))?(?=.)/, ''),
  );
  return Object.fromEntries(
    Object.entries(HEADINGS).map(([field, pattern]) => [
      field,
      headings.flatMap((heading, at) => (pattern.test(heading) ? at : [])),
    ]),
  );
}

function isHeader(cells) {
  const {email: emails, name, firstName} = columnsOf(cells);
  return emails.length > 0 && name.length + firstName.length > 0;
}

// "Rivera, Sam", but not "Sam Rivera, Jr".
const SURNAME_FIRST =
  /^([^,]+),\s*(?!\s|(?:jr|sr|ii|iii|iv|phd|md)\.?$)([^,]+)$/i;

function nameOf({name, firstName, lastName}) {
  if (firstName && lastName) return `${firstName} ${lastName}`;
  // Beside "Surname", a column called "Name" holds the first name.
  if (name && lastName && !name.endsWith(` ${lastName}`))
    return `${name} ${lastName}`;
  return name.replace(SURNAME_FIRST, '$2 $1') || firstName || lastName;
}

function personOf(cells, columns) {
  const read = (field) =>
    columns[field].map((at) => cells[at]).find(Boolean) ?? '';
  return {
    name: nameOf({
      name: read('name'),
      firstName: read('firstName'),
      lastName: read('lastName'),
    }),
    email: read('email')
      .replace(/^[^<]*<([^<>]*)>$/, '$1')
      .replace(/^mailto:/i, ''),
    phone: read('phone').replace(/^'/, ''),
    goals: read('goals'),
  };
}

/**
 * The people under the header row, each with the `row` number that their
 * spreadsheet shows. Null if no row names a name column and an email column.
 */
export function peopleIn(table) {
  const rows = table
    .map((cells, index) => ({row: index + 1, cells: cells.map(cellText)}))
    .filter(({cells}) => cells.some(Boolean));
  const start = rows.findIndex(({cells}) => isHeader(cells));
  if (start < 0) return null;

  let columns;
  return rows.slice(start).flatMap(({row, cells}) => {
    // Lists pasted one under another bring their headers along.
    if (!isHeader(cells)) return {row, ...personOf(cells, columns)};
    columns = columnsOf(cells);
    return [];
  });
}

const FIELD_NAMES = {
  name: 'Name',
  email: 'Email',
  phone: 'Phone',
  goals: 'Goals',
};

function resultOf(person, holder, ownEmail) {
  if (person.email === ownEmail)
    return {result: 'problem', problem: OWN_ADDRESS};
  if (!holder) return {result: 'new'};
  if (fold(holder.name) !== fold(person.name)) {
    return {
      result: 'problem',
      problem: `${holder.name} already has this address, and each client needs their own.`,
    };
  }
  if (!holder.status) return {result: 'repeated'};
  return {result: holder.status === 'archived' ? 'archived' : 'known'};
}

/** Each person tidied, with one of ROW_RESULTS, given the professional's `clients`. */
export function planImport(people, {clients, ownEmail}) {
  const holders = new Map(clients.map((client) => [client.email, client]));
  return people.map((written) => {
    const {data, error} = importedPersonSchema.safeParse(written);
    if (error) {
      const [{path, message}] = error.issues;
      const problem = `${FIELD_NAMES[path[0]]}: ${message}`;
      return {...written, result: 'problem', problem};
    }
    const outcome = resultOf(data, holders.get(data.email), ownEmail);
    if (outcome.result === 'new') holders.set(data.email, data);
    return {...written, ...data, ...outcome};
  });
}
