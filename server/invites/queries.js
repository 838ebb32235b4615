import {INVALID_INVITE} from '../../domain/clients/invites.js';
import {hashToken} from '../accounts/tokens.js';
import {invalid} from '../errors.js';

export const invalidInvite = () =>
  invalid({code: INVALID_INVITE}, 'invalid_invite');

const openInvites = ({db}) => db.selectFrom('openInvites').selectAll();

const liveInvites = (services) =>
  openInvites(services).where('expiresAt', '>', services.clock.now());

/** A client's unused invite, which may have expired, or null. */
export const findInviteOf = async (services, clientId) =>
  (await openInvites(services)
    .where('clientId', '=', clientId)
    .executeTakeFirst()) ?? null;

/** The invite that an emailed link's token, or else a code, names, if it still works. */
export function findLiveInvite(services, {code, token}) {
  const codeOfLink = () =>
    services.db
      .selectFrom('inviteLinks')
      .select('code')
      .where('tokenHash', '=', hashToken(token));
  return liveInvites(services)
    .where('code', '=', token ? codeOfLink() : code)
    .executeTakeFirst();
}

export const findLiveInvitesTo = (services, email) =>
  liveInvites(services)
    .where('email', '=', email)
    .orderBy('expiresAt')
    .execute();

export const voidInvite = ({db}, clientId) =>
  db.deleteFrom('invites').where('clientId', '=', clientId).execute();
