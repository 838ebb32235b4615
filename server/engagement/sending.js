import {firingsOf, settingOf} from '../../domain/engagement/history.js';
import {RULE_TYPES} from '../../domain/engagement/types/index.js';
import {wants, withDefaults} from '../../domain/messages/notifications.js';
import {prepared} from '../database/prepared.js';
import {postMessages} from '../messages/posting.js';

const insertEvents = prepared(`
  with firings as (
    insert into rule_firings (client_id, rule_id, type, setting, occasion, fired_at)
    select *, $3 from json_to_recordset($2)
      as f("clientId" uuid, "ruleId" uuid, type text, setting text, occasion text)
    on conflict (client_id, rule_id, type, setting)
    do update set occasion = excluded.occasion, fired_at = excluded.fired_at
  )
  insert into engagement_events
    (client_id, rule_id, pro_id, type, setting, occasion, text, channel, fired_at)
  select *, $3 from json_to_recordset($1) as e("clientId" uuid, "ruleId" uuid,
    "proId" uuid, type text, setting text, occasion text, text text, channel text)
  on conflict on constraint one_event_an_occasion do nothing
  returning client_id, pro_id as sender_id, type, text`);

const noteCheckIns = prepared(`
  update clients set previous_check_in_at = last_check_in_at, last_check_in_at = $2
  where id = any($1)`);

const channelFor = ({push}, {notificationSettings}) =>
  push && wants(withDefaults(notificationSettings), 'push', 'reminder')
    ? 'push'
    : 'message';

/** In the caller's transaction: each decided message, its event and its queued push. */
export async function sendAll(services, decided, now) {
  const events = decided.map(({client, rule, occasion, text}) => ({
    clientId: client.id,
    ruleId: rule.id,
    proId: rule.proId,
    type: rule.type,
    setting: settingOf(rule),
    occasion,
    text,
    channel: channelFor(services, client),
  }));
  const firings = decided.flatMap((message) =>
    firingsOf(message, now).map((firing) => ({
      ...firing,
      clientId: message.client.id,
    })),
  );
  const sent = await insertEvents(
    services.db,
    JSON.stringify(events),
    JSON.stringify(firings),
    now,
  );

  const checkedOn = sent
    .filter(({type}) => RULE_TYPES[type].isCheckIn)
    .map(({clientId}) => clientId);
  if (checkedOn.length > 0) await noteCheckIns(services.db, checkedOn, now);
  await postMessages(
    services,
    sent.map(({clientId, senderId, text}) => ({
      clientId,
      senderId,
      text,
      automated: true,
    })),
  );
}
