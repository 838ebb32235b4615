// Three weeks of quarter hours, in which clocks change in St John’s, Berlin and Auckland.
import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';
import {sweepRules} from '../../../server/engagement/sweep.js';
import {postMessages} from '../../../server/messages/posting.js';
import {SEED} from '../../support/property.js';
import {addProgramme, logOf} from '../../support/records.js';
import {startServer} from '../../support/server.js';
import {expectedMessages, isTrainingDay, msAt, plus} from './model.js';

const FIRST_DAY = '2027-03-14';
const QUARTER = 15 * 60_000;
const RUN_TIMES = Array.from(
  {length: 21 * 96},
  (_, step) => Date.parse(FIRST_DAY) + step * QUARTER,
);
const SET_UP_AT = RUN_TIMES[0] - 10 * 60_000;
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

const RULES = [
  {type: 'inactivity', thresholdDays: 2},
  {type: 'inactivity', thresholdDays: 4, onlyIfMissed: true},
  {type: 'due_reminder', timeOfDay: '08:00'},
  {type: 'due_reminder', timeOfDay: '02:30'},
  {type: 'due_reminder', timeOfDay: '23:50'},
  {type: 'streak_praise', thresholdDays: 3},
  {type: 'pain_check_in', timeOfDay: '09:05'},
];
const COLLEAGUES_RULES = [
  RULES[0],
  RULES[2],
  {type: 'streak_praise', thresholdDays: 2},
];

const PEOPLE = [
  {tz: 'Asia/Kathmandu', weekdays: [1, 3, 5], keenness: 0.6, shared: true},
  {tz: 'Pacific/Auckland', weekdays: EVERY_DAY, keenness: 0.9, shared: true},
  {tz: 'America/St_Johns', weekdays: [2, 4, 7], keenness: 0.3},
  {
    tz: 'Europe/Berlin',
    weekdays: EVERY_DAY,
    keenness: 0.7,
    pause: {from: '2027-03-19', to: '2027-03-23'},
  },
  {tz: 'America/Los_Angeles', weekdays: [1], keenness: 0, weeks: 2},
  {
    tz: 'Asia/Kolkata',
    weekdays: [2, 6],
    keenness: 0.5,
    startDate: '2027-03-22',
  },
];

const server = await startServer({env: {LOG_LEVEL: 'silent'}});
after(server.stop);
const {pool} = server.services;
const moveTo = (ms) => server.clock.moveTo(new Date(ms).toISOString());

const dice = fc.sample(fc.noBias(fc.nat(9999)), {seed: SEED, numRuns: 10_000});
const random = () => dice.pop() / 10_000;

function lifeOf(client) {
  const logs = Array.from({length: 20}, (_, day) => plus(FIRST_DAY, day + 1))
    .filter((date) => isTrainingDay(client, date) && random() < client.keenness)
    .map((date) => ({
      date,
      at: msAt(date, '06:07', client.tz) + Math.floor(random() * 52) * QUARTER,
      pain: random() < 0.25 ? 8 : 2,
    }));
  const proWritesAt = logs
    .filter(({pain}) => pain === 8 && random() < 0.4)
    .map(({at}) => at + 4 * QUARTER);
  return {logs, proWritesAt};
}

async function setUp() {
  moveTo(SET_UP_AT);
  const [pro, colleague] = [await server.addPro(), await server.addPro()];
  const rules = [];
  for (const [owner, list] of [
    [pro, RULES],
    [colleague, COLLEAGUES_RULES],
  ]) {
    for (const fields of list) {
      const rule = await owner.post('/rules', {
        ...fields,
        messageTemplate: `${rules.length}: {days} {workout}`,
      });
      rules.push({...rule, createdAt: SET_UP_AT});
    }
  }
  const clients = [];
  for (const person of PEOPLE) {
    const client = {
      startDate: '2027-03-08',
      weeks: 6,
      joinedAt: SET_UP_AT,
      ...person,
    };
    const {tz, weekdays, startDate, weeks, pause} = client;
    const user = await server.addClient(pro, {tz});
    const {clientId} = user;
    const programme = await addProgramme(pro, user, {
      weekdays,
      startDate,
      weeks,
    });
    if (pause) {
      await server.db
        .insertInto('clientBreaks')
        .values({
          clientId,
          kind: 'pause',
          fromDate: pause.from,
          toDate: pause.to,
        })
        .execute();
    }
    if (client.shared) {
      await server.db
        .insertInto('careTeam')
        .values({clientId, proId: colleague.id, addedAt: server.clock.now()})
        .execute();
    }
    clients.push({...client, ...lifeOf(client), clientId, user, programme});
  }
  await pool.query(`
    update users set notification_settings = '{"email": false}';
    create table fault ();
    create function fail() returns trigger language plpgsql as $$ begin
      if exists (select from fault) then raise 'The disk is full'; end if; return new;
    end $$;
    create trigger fail before insert on notifications for each row execute function fail()`);
  return {pro, rules, clients};
}

const sweep = () => sweepRules(server.services);
const RUNS = {
  once: sweep,
  repeated: () => sweep().then(sweep),
  concurrent: () => Promise.all([sweep(), sweep(), sweep()]),
  skipped: async () => {},
  async failing() {
    await pool.query('insert into fault default values');
    await sweep();
    await pool.query('delete from fault');
  },
};

function planRuns() {
  const kinds = [];
  while (kinds.length < RUN_TIMES.length) {
    const roll = random();
    if (roll < 0.015)
      kinds.push(
        ...Array(1 + Math.floor(random() * 12)).fill(
          roll < 0.007 ? 'skipped' : 'failing',
        ),
        'once',
      );
    else
      kinds.push(roll < 0.06 ? 'concurrent' : roll < 0.1 ? 'repeated' : 'once');
  }
  return RUN_TIMES.map((at, step) => ({
    at,
    kind: kinds[step],
    works: !['skipped', 'failing'].includes(kinds[step]),
  }));
}

async function play({pro, clients}, runs) {
  const previews = [];
  const happenings = clients.flatMap((client) => [
    ...client.logs.map(({at, date, pain}) => ({
      at,
      happen: () =>
        client.user.post(
          '/logs',
          logOf(client.programme, date, {
            pain,
            completedAt: new Date(at).toISOString(),
          }),
        ),
    })),
    ...client.proWritesAt.map((at) => ({
      at,
      happen: () =>
        postMessages(server.services, [
          {clientId: client.clientId, senderId: pro.id, text: 'Rest it.'},
        ]),
    })),
    ...RUN_TIMES.filter((_, step) => step % 53 === 0).map((runAt) => ({
      at: runAt + 60_000,
      async happen() {
        const {items} = await pro.get(`/clients/${client.clientId}/rules`);
        previews.push(
          ...items.map(({id, next}) => ({
            client,
            ruleId: id,
            askedAt: runAt + 60_000,
            next,
          })),
        );
      },
    })),
  ]);
  for (const {at, happen} of sortBy(
    [...happenings, ...runs.map(({at, kind}) => ({at, happen: RUNS[kind]}))],
    'at',
  )) {
    moveTo(at);
    await happen();
  }
  const {rows} = await pool.query(
    `select client_id, rule_id, text, date_trunc('minute', fired_at) as at from engagement_events order by id`,
  );
  const sent = rows.map((row) => ({
    clientId: row.client_id,
    ruleId: row.rule_id,
    text: row.text,
    at: Date.parse(row.at),
  }));
  return {previews, sent};
}

const clinic = await setUp();
const runs = planRuns();
const {previews, sent} = await play(clinic, runs);

test('through repeated, concurrent, skipped and failing runs, the messages are the model’s', () => {
  const {pro, rules, clients} = clinic;
  const workingRuns = runs.filter(({works}) => works).map(({at}) => at);
  const inWords = (messages) =>
    messages
      .map(
        ({ruleId, at}) =>
          `${new Date(at).toISOString()} rule ${rules.findIndex(({id}) => id === ruleId)}`,
      )
      .sort();
  for (const client of clients) {
    const theirRules = rules.filter(
      ({proId}) => client.shared || proId === pro.id,
    );
    assert.deepEqual(
      {
        [client.tz]: inWords(
          sent.filter(({clientId}) => clientId === client.clientId),
        ),
      },
      {[client.tz]: inWords(expectedMessages(client, theirRules, workingRuns))},
    );
  }
  for (const {id, type} of rules.slice(0, RULES.length))
    assert.ok(
      sent.some(({ruleId}) => ruleId === id),
      type,
    );
});

test('each event has one message and one queued push', async () => {
  const {rows} = await pool.query(`select
    (select count(*) from messages where automated) as messages,
    (select count(*) from notifications where kind = 'reminder') as pushes`);
  assert.deepEqual(rows, [{messages: sent.length, pushes: sent.length}]);
});

test('until a client logs or a run is lost, what is sent is what the preview said', () => {
  let confirmed = 0;
  for (const {client, ruleId, askedAt, next} of previews) {
    const upsets = [...client.logs, ...runs.filter(({works}) => !works)]
      .map(({at}) => at)
      .concat(client.proWritesAt);
    const calmUntil = Math.min(
      RUN_TIMES.at(-1),
      ...upsets.filter((at) => at > askedAt),
    );
    const said =
      next && Date.parse(next.at) < calmUntil
        ? [Date.parse(next.at), next.text]
        : undefined;
    const first = sent.find(
      (event) =>
        event.clientId === client.clientId &&
        event.ruleId === ruleId &&
        event.at > askedAt &&
        event.at < calmUntil,
    );
    assert.deepEqual(first && [first.at, first.text], said);
    if (said) confirmed++;
  }
  assert.ok(confirmed > 50, `only ${confirmed} previews were put to the test`);
});
