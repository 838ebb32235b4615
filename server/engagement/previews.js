import sortBy from 'lodash/sortBy.js';
import {dateIn} from '../../domain/dates.js';
import {
  isMeantFor,
  silenceOf,
  valuesFor,
} from '../../domain/engagement/decide.js';
import {nextMessage} from '../../domain/engagement/forecast.js';
import {settingOf} from '../../domain/engagement/history.js';
import {runAfter} from '../../domain/engagement/runs.js';
import {effectByRule} from './events.js';
import {addSchedules, selectClients, selectRules} from './facts.js';
import {findRulesOf, readRule, ruleWith} from './rules.js';
import {rulesStalledSince} from './runState.js';

const MOST_UPCOMING = 8;

const findCaseload = selectClients(`
  select clients.* from clients join care_team on client_id = id
  where pro_id = $2 and status = 'active'`);
const findClient = selectClients('select * from clients where id = $2');

// A colleague's rule can take a message's place, so theirs are played too.
const findRulesAroundPro = selectRules(`r.enabled and r.pro_id in (
  select theirs.pro_id from care_team mine join care_team theirs using (client_id)
  where mine.pro_id = $1)`);
const findRulesAroundClient = selectRules(`r.enabled and r.pro_id in (
  select pro_id from care_team where client_id = $1)`);

const pairUp = (db, clients, rules, now) =>
  addSchedules(
    db,
    clients
      .filter(({programme, leftOutOfRules}) => programme && !leftOutOfRules)
      .map((client) => ({
        client,
        rules: rules.filter(
          (rule) =>
            client.proIds.includes(rule.proId) && isMeantFor(rule, client),
        ),
      })),
    now,
  );

const reachedBy = ({id}, pairs) =>
  pairs.filter(({rules}) => rules.some((rule) => rule.id === id));

const upcomingOf = (rule, pairs, now) =>
  sortBy(
    reachedBy(rule, pairs).flatMap(({client, rules}) => {
      const next = nextMessage(rule, rules, client, now);
      return next
        ? {...next, clientId: client.id, name: client.name, tz: client.tz}
        : [];
    }),
    ['at', 'name'],
  );

/** What a rule would do if it were saved, switched on, with these fields. */
export async function previewRule(services, pro, {id, ...fields}) {
  const {db, clock} = services;
  const now = clock.now();
  const saved = id
    ? await readRule(services, pro, id)
    : {id: 'new', position: Infinity, proId: pro.id, proName: pro.name};
  const rule = await ruleWith(services, pro, saved, fields);
  const rivals = (await findRulesAroundPro(db, pro.id)).filter(
    (other) => other.type === rule.type && other.id !== id,
  );
  const pairs = reachedBy(
    rule,
    await pairUp(
      db,
      await findCaseload(db, now, pro.id),
      [...rivals, rule],
      now,
    ),
  );
  const upcoming = upcomingOf(rule, pairs, now);
  const nextRunAt = runAfter(now);
  const isOlderDuplicate = (other) =>
    other.position < rule.position && settingOf(other) === settingOf(rule);
  return {
    reachedCount: pairs.length,
    hasDuplicate: pairs.some(({rules}) => rules.some(isOlderDuplicate)),
    nextRunAt,
    nextRunCount: upcoming.filter(({at}) => at === nextRunAt).length,
    upcomingCount: upcoming.length,
    upcoming: upcoming.slice(0, MOST_UPCOMING),
    values:
      upcoming[0]?.values ??
      (pairs[0]
        ? valuesFor(rule, pairs[0].client, now, {days: rule.thresholdDays})
        : null),
  };
}

/** The first message to come, and how many clients get one on that day. */
function nextBatch(upcoming) {
  const [first] = upcoming;
  if (!first) return null;
  const dayOf = ({at, tz}) => dateIn(at, tz);
  return {
    ...first,
    count: upcoming.filter((next) => dayOf(next) === dayOf(first)).length,
  };
}

export async function listRules(services, pro) {
  const {db, clock} = services;
  const now = clock.now();
  const [own, around, caseload, effects, stalledSince] = await Promise.all([
    findRulesOf(db, pro.id),
    findRulesAroundPro(db, pro.id),
    findCaseload(db, now, pro.id),
    effectByRule(services, pro),
    rulesStalledSince(services),
  ]);
  const pairs = await pairUp(db, caseload, around, now);
  const items = own.map((rule) => ({
    ...rule,
    effect: effects[rule.id] ?? {sent: 0, logged: 0},
    next: nextBatch(upcomingOf(rule, pairs, now)),
  }));
  return {items, nextCursor: null, stalledSince};
}

/** The rules of a client's whole care team that are meant for them, and what each sends next. */
export async function rulesOfClient({db, clock}, clientId) {
  const now = clock.now();
  const [client] = await findClient(db, now, clientId);
  const rules = (await findRulesAroundClient(db, clientId)).filter((rule) =>
    isMeantFor(rule, client),
  );
  const [pair] = await pairUp(db, [client], rules, now);
  return {
    leftOut: client.leftOutOfRules,
    silence: silenceOf(client, now),
    tz: client.tz,
    items: rules.map((rule) => ({
      ...rule,
      next: pair ? nextMessage(rule, rules, pair.client, now) : null,
    })),
    nextCursor: null,
  };
}
