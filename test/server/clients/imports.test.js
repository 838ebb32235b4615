import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import times from 'lodash/times.js';
import {LIMITS} from '../../../domain/limits.js';
import {startServer, uniqueEmail} from '../../support/server.js';
import {workbookOf} from '../../support/workbook.js';

const server = await startServer();
after(server.stop);
const anyPro = await server.addPro();

async function preview(bytes, name = 'clients.csv', pro = anyPro) {
  const form = new FormData();
  form.set('file', new Blob([bytes]), name);
  return (await pro.call('POST', '/imports/preview', form)).body;
}

const told = ({rows}) =>
  rows.map(({name, email, result}) => `${name} <${email}> ${result}`);

const TOMAS = 'Tomás Ferreira <t@example.com> new';

const SAVED_AS = {
  'plain commas': 'Name,Email\nTomás Ferreira,t@example.com',
  'a byte-order mark, semicolons and Windows line ends':
    '\ufeffNAME;E-MAIL ADDRESS\r\nTomás Ferreira;T@Example.com\r\n',
  'a title with commas above the header, and empty rows':
    'Clients, March, 2027\n\n;;\nClient name;Email*;Age\n\nTomás Ferreira;t@example.com;41\n;;',
  'a title that speaks of mail':
    'Mailing list, north, south\nName;Email\nTomás Ferreira;t@example.com',
  'tabs, and first and last name apart':
    'Surname\tfirst_name\temail\nFerreira\tTomás\tt@example.com',
  '“Name” beside “Surname”': 'Name,Surname,Email\nTomás,Ferreira,t@example.com',
  'the surname first, and an address copied from a mail program':
    'Patient,Email\n"Ferreira, Tomás",Tomás <t@example.com>',
  'padding and a decomposed accent':
    ' Name , Email \n Toma\u0301s\u00a0 Ferreira , t@example.com ',
};

for (const [way, text] of Object.entries(SAVED_AS)) {
  test(`a list with ${way} is read`, async () =>
    assert.deepEqual(told(await preview(text)), [TOMAS]));
}

test('every sheet of a workbook that holds clients is read', async () => {
  const answer = await preview(
    workbookOf({
      Cover: [['Riverside Physio']],
      North: [
        ['Caseload'],
        [],
        ['Name', 'Email', 'Mobile'],
        ['Tomás Ferreira', 't@example.com', 447700900123],
      ],
      South: [
        ['Email', 'Name'],
        ['l@example.com', 'Łukasz Nowak'],
      ],
    }),
    'Clients.XLSX',
  );
  assert.deepEqual(told(answer), [TOMAS, 'Łukasz Nowak <l@example.com> new']);
  const [{sheet, row, phone}] = answer.rows;
  assert.deepEqual([sheet, row, phone], ['North', 4, '447700900123']);
});

test('a file that can’t be read is refused with the cause', async () => {
  const many = times(2001, (n) => `Client ${n},c${n}@example.com`).join('\n');
  for (const [bytes, cause, name] of [
    ['', /headings “Name” and “Email”/],
    ['Name,Phone\nSam,123', /headings “Name” and “Email”/],
    ['Name,Email', /nobody under the headings/],
    ['Name,Email\n"Sam,s@example.com\nAl,a@example.com', /Row 2 .* quotation/],
    [Buffer.from('Name,Email\nTomás,t@example.com', 'latin1'), /CSV UTF-8/],
    ['Name,Email', /workbook is damaged/, 'clients.xlsx'],
    [`Name,Email\n${many}`, /at most 2,000/],
    [Buffer.alloc(LIMITS.importBytes + 1, 'a'), /5 MB/],
  ]) {
    assert.match((await preview(bytes, name)).message, cause);
  }
});

test('a workbook with over 1,000 zip entries is refused', async () => {
  const sheets = times(1000, (index) => [
    `Sheet ${index}`,
    [['Name', 'Email']],
  ]);
  const workbook = workbookOf(Object.fromEntries(sheets));
  assert.match((await preview(workbook, 'clients.xlsx')).message, /too large/);
});

test('the preview names each row’s result and saves nothing; importing twice adds nothing', async () => {
  const pro = await server.addPro();
  const known = await server.addClient(pro);
  const email = uniqueEmail();
  const list = [
    'Name,Email,Phone,Goals',
    `Noor Haddad,${email},07700 900456,Reach the top shelf`,
    `Sam Rivera,${known.email}`,
    '',
    'Ben Okafor,ben-at-example.com',
    ',nobody@example.com',
    `noor haddad,${email}`,
    `Omar Haddad,${email}`,
  ].join('\n');
  const {rows} = await preview(list, 'clients.csv', pro);
  assert.deepEqual(
    rows.map(({row, result, problem = result}) => `${row} ${problem}`),
    [
      '2 new',
      '3 known',
      '5 Email: Enter an email address such as name@example.com.',
      '6 Name: Enter a name.',
      '7 repeated',
      '8 Noor Haddad already has this address, and each client needs their own.',
    ],
  );
  assert.equal((await pro.get('/clients')).items.length, 1);

  const add = () => pro.post('/imports', {people: rows.slice(0, 2)});
  const answers = await Promise.all([add(), add()]);
  assert.deepEqual(answers.map(({added}) => added).sort(), [0, 1]);
  const {items} = await pro.get('/clients');
  const {id} = items.find((client) => client.email === email);
  const {phone, goals, invite} = await pro.get(`/clients/${id}`);
  assert.deepEqual(
    [items.length, phone, goals, invite.email],
    [2, '07700 900456', 'Reach the top shelf', email],
  );
  await server.runJobs();
  assert.deepEqual(server.inbox.mailTo(email), []);
});

test('invites are emailed when asked, unless they were revoked meanwhile', async () => {
  const pro = await server.addPro();
  const people = times(2, () => ({name: 'Noor Haddad', email: uniqueEmail()}));
  await pro.post('/imports', {people, sendEmails: true});
  const [kept, revoked] = (await pro.get('/clients')).items;
  await pro.delete(`/clients/${revoked.id}/invite`);
  await server.runJobs();
  assert.match(server.inbox.mailTo(kept.email)[0].text, /\/app\/join\?code=/);
  assert.deepEqual(server.inbox.mailTo(revoked.email), []);
});

test('the longest list is imported whole', async () => {
  const pro = await server.addPro();
  const people = times(LIMITS.importRows, (n) => ({
    name: `Client ${n}`,
    email: `c${n}@example.com`,
  }));
  await pro.post('/imports', {people});
  const {items} = await pro.get('/clients');
  assert.equal(items.filter((each) => each.inviteExpiresAt).length, 2000);
});
