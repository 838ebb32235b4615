import {IDLE_LIMITS} from '../../domain/accounts/rules.js';
import {addTime} from '../../domain/dates.js';
import {forgetOldCounts} from '../rateLimits.js';
import {endSessions} from './sessions.js';

/** Removes the codes, tokens and sign-ins that can no longer be used. */
export async function forgetExpired(services) {
  const {db, clock} = services;
  const now = clock.now();
  for (const table of [
    'emailCodes',
    'signups',
    'passkeyChallenges',
    'teamInvites',
  ])
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute();

  for (const [role, limit] of Object.entries(IDLE_LIMITS)) {
    const users = db.selectFrom('users').select('id').where('role', '=', role);
    await endSessions(services, (row) =>
      row('lastUsedAt', '<', addTime(now, -limit)).and('userId', 'in', users),
    );
  }
  await forgetOldCounts(services);
}
