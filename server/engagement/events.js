import keyBy from 'lodash/keyBy.js';
import {addTime, DAY} from '../../domain/dates.js';
import {EFFECT_DAYS, EFFECT_HOURS} from '../../domain/engagement/effect.js';
import {pageOf} from '../answers.js';
import {prepared} from '../database/prepared.js';

const PAGE_SIZE = 20;

// Someone who has left a care team sees nothing more of that client.
const OWN_EVENTS = `engagement_events e
  join care_team ct on ct.client_id = e.client_id and ct.pro_id = e.pro_id and e.pro_id = $1`;

const LOGGED_AFTER = `exists (
  select from logs where client_id = e.client_id
    and completed_at between e.fired_at and e.fired_at + interval '${EFFECT_HOURS} hours')`;

const findEffects = prepared(`
  select e.rule_id, count(*) as sent, count(*) filter (where ${LOGGED_AFTER}) as logged
  from ${OWN_EVENTS} where e.fired_at > $2 group by e.rule_id`);

const findEvents = prepared(`
  select e.id::text, e.rule_id, e.client_id, e.type, e.text, e.channel, e.fired_at,
    c.name as client_name, c.tz, ${LOGGED_AFTER} as logged
  from (
    select e.* from ${OWN_EVENTS}
    where ($2::uuid is null or e.rule_id = $2)
      and ($3::bigint is null or (e.fired_at, e.id) <
        (select fired_at, id from engagement_events where id = $3 and pro_id = $1))
    order by e.fired_at desc, e.id desc limit ${PAGE_SIZE + 1}
  ) e
  join clients c on c.id = e.client_id
  order by e.fired_at desc, e.id desc`);

export const effectByRule = async ({db, clock}, pro) =>
  keyBy(
    await findEffects(db, pro.id, addTime(clock.now(), -EFFECT_DAYS * DAY)),
    'ruleId',
  );

export const listEvents = async ({db}, pro, {ruleId, cursor}) =>
  pageOf(await findEvents(db, pro.id, ruleId, cursor), PAGE_SIZE, ({id}) => id);
