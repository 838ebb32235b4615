import {randomInt} from 'node:crypto';
import times from 'lodash/times.js';
import {
  CODE_ALPHABET,
  CODE_LENGTH,
  INVITE_DAYS,
} from '../../domain/clients/invites.js';
import {DETACHED, OWN_ADDRESS} from '../../domain/clients/schema.js';
import {addTime, DAY} from '../../domain/dates.js';
import {fold} from '../../domain/search.js';
import {changeRecord, createClients, updateClient} from '../clients/records.js';
import {inTransaction} from '../database/transaction.js';
import {conflict, invalid} from '../errors.js';
import {announceChange} from '../live/announce.js';
import {recordAccess} from '../plugins/accessHistory.js';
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
  const served = new Set(issued.map(({clientId}) => clientId));
  const unlucky = clientIds.filter((id) => !served.has(id));
  if (unlucky.length > 0) await issueCodes(services, pro, unlucky);
}

/**
 * The professional's clients who have any of these addresses. In a transaction
 * their other invites wait for it, so that no address gets two records.
 */
export async function findOwnClients({db}, pro, emails) {
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', pro.id)
    .forNoKeyUpdate()
    .execute();
  return db
    .selectFrom('careTeam')
    .innerJoin('clients', 'clients.id', 'careTeam.clientId')
    .select(['id', 'name', 'email', 'status', 'deletionRequestedAt'])
    .where('proId', '=', pro.id)
    .where((row) => row('email', '=', row.fn.any(row.val(emails))))
    .where('outcome', 'is distinct from', DETACHED)
    .execute();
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

/** Voids the code and its links, and gives a new code for this name and address. */
export const replaceInvite = (outer, pro, clientId, {name, email}) =>
  changeRecord(outer, clientId, async (services, client) => {
    if (client.status !== 'invited') throw addressTaken(client);
    if (email === pro.email) throw invalid({email: OWN_ADDRESS});
    const holders = await findOwnClients(services, pro, [email]);
    const other = holders.find(({id}) => id !== clientId);
    if (other) throw addressTaken(other);
    await updateClient(services, clientId, {name, email});
    await voidInvite(services, clientId);
    await issueCodes(services, pro, [clientId]);
    return findInviteOf(services, clientId);
  });

/**
 * Inviting the same person again gives their invite, renewed if need be. The
 * answer never shows whether the address has an account with someone else.
 */
export const inviteClient = (outer, pro, person) =>
  inTransaction(outer, async (services) => {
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
