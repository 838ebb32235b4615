import {randomInt} from 'node:crypto';
import times from 'lodash/times.js';
import {
  CODE_ALPHABET,
  CODE_LENGTH,
  INVITE_DAYS,
} from '../../domain/clients/invites.js';
import {isSuperseded, OWN_ADDRESS} from '../../domain/clients/schema.js';
import {addTime, DAY} from '../../domain/dates.js';
import {fold} from '../../domain/search.js';
import {withUserLock} from '../accounts/users.js';
import {recordAccess} from '../clients/accessHistory.js';
import {changeRecord, createClients, updateClient} from '../clients/records.js';
import {conflict, invalid} from '../errors.js';
import {announceChange} from '../live/announce.js';
import {findInviteOf, voidInvite} from './queries.js';

const WHERE_THEY_ARE = {
  active: 'is already your client',
  invited: 'is already invited',
  archived: 'is in your archive',
};

const newCode = () =>
  times(CODE_LENGTH, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    '',
  );

async function issueCodes(services, pro, clientIds) {
  const expiresAt = addTime(services.clock.now(), INVITE_DAYS * DAY);
  const issued = await services.db
    .insertInto('invites')
    .values(
      clientIds.map((clientId) => ({
        code: newCode(),
        clientId,
        proId: pro.id,
        expiresAt,
      })),
    )
    .onConflict((row) => row.column('code').doNothing())
    .returning('clientId')
    .execute();
  const issuedIds = new Set(issued.map(({clientId}) => clientId));
  const collidedIds = clientIds.filter((id) => !issuedIds.has(id));
  if (collidedIds.length > 0) await issueCodes(services, pro, collidedIds);
}

/**
 * The professional's clients who have any of `emails`. Before adding a client,
 * call it under `withUserLock`, so that no address gets two records.
 */
export async function findOwnClients({db}, pro, emails) {
  const clients = await db
    .selectFrom('careTeam')
    .innerJoin('clients', 'clients.id', 'careTeam.clientId')
    .select(['id', 'name', 'email', 'status', 'outcome', 'deletionRequestedAt'])
    .where('proId', '=', pro.id)
    .where((row) => row('email', '=', row.fn.any(row.val(emails))))
    .execute();
  return clients.filter((client) => !isSuperseded(client));
}

function addressTaken({id, name, status, deletionRequestedAt}) {
  const [code, message] = deletionRequestedAt
    ? [
        'client_leaving',
        `${name} has asked for their data to be deleted. You can invite them again once it has been erased.`,
      ]
    : [
        `client_${status}`,
        `${name} ${WHERE_THEY_ARE[status]} with this address.`,
      ];
  return conflict(code, message, {clientId: id, fields: {email: message}});
}

/** Starts a record and an invite for each person. */
export async function inviteNewClients(services, pro, people) {
  const clientIds = (await createClients(services, pro, people)).map(
    ({id}) => id,
  );
  await issueCodes(services, pro, clientIds);
  await recordAccess(services, {
    clientIds,
    proId: pro.id,
    area: 'Invites',
    action: 'changed',
  });
  // Any one of them has open apps fetch the whole list again.
  await announceChange(services, clientIds[0]);
  return clientIds;
}

async function reissueInvite(services, pro, client, {name, email}) {
  if (client.status !== 'invited') throw addressTaken(client);
  if (email === pro.email) throw invalid({email: OWN_ADDRESS});
  const matches = await findOwnClients(services, pro, [email]);
  const otherClient = matches.find(({id}) => id !== client.id);
  if (otherClient) throw addressTaken(otherClient);

  await updateClient(services, client.id, {name, email});
  await voidInvite(services, client.id);
  await issueCodes(services, pro, [client.id]);
  return findInviteOf(services, client.id);
}

/** Voids the code and its links, and returns a new invite for `person`. */
export const replaceInvite = (outer, pro, clientId, person) =>
  withUserLock(outer, pro, (services) =>
    changeRecord(services, clientId, (_, client) =>
      reissueInvite(services, pro, client, person),
    ),
  );

/**
 * Inviting the same person again gives their invite, renewed if need be. The
 * answer never shows whether the address has an account with someone else.
 */
export const inviteClient = (outer, pro, person) =>
  withUserLock(outer, pro, async (services) => {
    if (person.email === pro.email) throw invalid({email: OWN_ADDRESS});
    const [known] = await findOwnClients(services, pro, [person.email]);
    if (!known) {
      const [clientId] = await inviteNewClients(services, pro, [person]);
      return findInviteOf(services, clientId);
    }
    if (known.status !== 'invited' || fold(known.name) !== fold(person.name))
      throw addressTaken(known);
    const invite = await findInviteOf(services, known.id);
    return invite?.expiresAt > services.clock.now()
      ? invite
      : replaceInvite(services, pro, known.id, person);
  });

export const revokeInvite = (outer, clientId) =>
  changeRecord(outer, clientId, (services, {userId, name}) => {
    if (userId) throw conflict('has_joined', `${name} has already joined.`);
    return voidInvite(services, clientId);
  });
