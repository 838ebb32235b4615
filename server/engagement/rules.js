import pick from 'lodash/pick.js';
import {
  activeSinceOf,
  missingSetting,
  MOST_RULES,
  ruleSchema,
  tidyRule,
} from '../../domain/engagement/schema.js';
import {STARTER_RULES} from '../../domain/engagement/starterRules.js';
import {withUserLock} from '../accounts/users.js';
import {changeRecord, updateClient} from '../clients/records.js';
import {prepared} from '../database/prepared.js';
import {forbidden, invalid, Refusal} from '../errors.js';
import {selectRules} from './facts.js';

const COLUMNS = [
  'type',
  'stage',
  'thresholdDays',
  'timeOfDay',
  'onlyIfMissed',
  'messageTemplate',
  'enabled',
  'activeSince',
];

export const findRulesOf = selectRules('r.pro_id = $1');
const findOwnRule = selectRules('r.pro_id = $1 and r.id = $2');

const findInCare = prepared(
  'select from care_team where pro_id = $1 and client_id = any($2)',
);
const setClients = prepared(`
  with dropped as (delete from rule_clients where rule_id = $1 and client_id <> all($2))
  insert into rule_clients select $1, unnest($2::uuid[]) on conflict do nothing`);

export async function readRule({db}, pro, id) {
  const [rule] = await findOwnRule(db, pro.id, id);
  if (!rule) throw forbidden();
  return rule;
}

async function requireInCare({db}, pro, clientIds) {
  if (clientIds === 'all') return;
  if (
    (await findInCare(db, pro.id, clientIds)).length < new Set(clientIds).size
  ) {
    const message = 'A rule can only reach clients whose care team you are on.';
    throw new Refusal(403, 'forbidden', message, {
      fields: {clientIds: message},
    });
  }
}

/** The rule as it would be after saving these fields over `saved`, which a new rule lacks. */
export async function ruleWith(services, pro, saved, fields) {
  const rule = tidyRule({...saved, ...fields});
  const missing = missingSetting(rule);
  if (missing) throw invalid({[missing.field]: missing.message});
  await requireInCare(services, pro, rule.clientIds);
  return {
    ...rule,
    activeSince: activeSinceOf(rule, saved, services.clock.now()),
  };
}

const rowOf = (rule) => ({
  ...pick(rule, COLUMNS),
  forAll: rule.clientIds === 'all',
});

export const createRule = (outer, pro, fields) =>
  withUserLock(outer, pro, async (services) => {
    const {db} = services;
    if ((await findRulesOf(db, pro.id)).length >= MOST_RULES) {
      throw new Refusal(
        400,
        'too_many_rules',
        `A professional can have at most ${MOST_RULES} rules.`,
      );
    }
    const rule = await ruleWith(services, pro, null, fields);
    const {id} = await db
      .insertInto('rules')
      .values({...rowOf(rule), proId: pro.id})
      .returning('id')
      .executeTakeFirstOrThrow();
    if (rule.clientIds !== 'all') await setClients(db, id, rule.clientIds);
    return readRule(services, pro, id);
  });

export const updateRule = (outer, pro, id, changes) =>
  withUserLock(outer, pro, async (services) => {
    const {db} = services;
    const rule = await ruleWith(
      services,
      pro,
      await readRule(services, pro, id),
      changes,
    );
    await db
      .updateTable('rules')
      .set(rowOf(rule))
      .where('id', '=', id)
      .execute();
    if (changes.clientIds)
      await setClients(db, id, rule.clientIds === 'all' ? [] : rule.clientIds);
    return readRule(services, pro, id);
  });

export const deleteRule = ({db}, pro, id) =>
  db
    .deleteFrom('rules')
    .where('id', '=', id)
    .where('proId', '=', pro.id)
    .returning('id')
    .executeTakeFirstOrThrow(forbidden);

/** Adds a starter rule of each type that the professional has none of. */
export const addStarterRules = (outer, pro) =>
  withUserLock(outer, pro, async (services) => {
    const types = (await findRulesOf(services.db, pro.id)).map(
      ({type}) => type,
    );
    for (const rule of STARTER_RULES.filter(
      ({type}) => !types.includes(type),
    )) {
      await createRule(services, pro, ruleSchema.parse(rule));
    }
    return findRulesOf(services.db, pro.id);
  });

export const setLeftOutOfRules = (outer, clientId, leftOutOfRules) =>
  changeRecord(outer, clientId, (services) =>
    updateClient(services, clientId, {leftOutOfRules}),
  );
