import {withDefaults} from '../../domain/messages/notifications.js';
import {prepared} from '../database/prepared.js';

const findSettings = prepared(
  'select notification_settings as settings from users where id = $1',
);

// What the old quiet hours held is judged again by the new ones.
const mergeSettings = prepared(`
  with released as (update notifications set push_at = $3 where user_id = $1 and push_at > $3)
  update users set notification_settings = notification_settings || $2 where id = $1
  returning notification_settings as settings`);

const settingsIn = ([{settings}]) => withDefaults(settings);

export const readNotificationSettings = async ({db}, user) =>
  settingsIn(await findSettings(db, user.id));

export const changeNotificationSettings = async ({db, clock}, user, changes) =>
  settingsIn(
    await mergeSettings(db, user.id, JSON.stringify(changes), clock.now()),
  );
