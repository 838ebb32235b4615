import {IDLE_LIMITS} from '../../domain/accounts/rules.js';
import {addTime} from '../../domain/dates.js';
import {forbidden} from '../errors.js';
import {endSessions} from './sessions.js';

/** This device first, then the others by when they were last used. */
export const listDevices = ({db, clock}, user) =>
  db
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'createdAt', 'lastUsedAt'])
    .select((row) => row('id', '=', user.sessionId).as('current'))
    .where('userId', '=', user.id)
    .where('lastUsedAt', '>=', addTime(clock.now(), -IDLE_LIMITS[user.role]))
    .orderBy('current', 'desc')
    .orderBy('lastUsedAt', 'desc')
    .execute();

export async function signOutDevice(services, user, id) {
  const ended = await endSessions(services, (row) =>
    row.and({id, userId: user.id}),
  );
  if (ended.length === 0) throw forbidden();
}

export const signOutOtherDevices = (services, user) =>
  endSessions(services, (row) =>
    row('userId', '=', user.id).and('id', '<>', user.sessionId),
  );
