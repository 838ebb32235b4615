import {IDLE_LIMITS} from '../../domain/accounts/rules.js';
import {addTime} from '../../domain/dates.js';
import {forbidden} from '../errors.js';
import {requireProof} from './proof.js';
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
  const devices = await listDevices(services, user);
  if (!devices.some((device) => device.id === id)) throw forbidden();
  await requireProof(services, user);
  await endSessions(services, 'id', '=', id);
}

export async function signOutOtherDevices(services, user) {
  await requireProof(services, user);
  await endSessions(services, (row) =>
    row('userId', '=', user.id).and('id', '<>', user.sessionId),
  );
}
