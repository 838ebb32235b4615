import uniq from 'lodash/uniq.js';
import {requireWritable} from '../clients/access.js';
import {inTransaction} from '../database/transaction.js';
import {copyRules} from '../engagement/handOver.js';
import {queueEmail} from '../mail/send.js';
import {sharePrivateNotes} from '../notes/saving.js';
import {
  grantAccess,
  lockOwnClients,
  recordCareTeamChange,
  revokeAccess,
} from './careTeams.js';
import {buildHandOverEmail} from './emails.js';
import {lockTeammate} from './locks.js';

/** `options` matches handOverSchema. Hands over every client or none. */
export const handOverClients = (outer, pro, options) =>
  inTransaction(outer, async (services) => {
    const clientIds = uniq(options.clientIds);
    const teammate = await lockTeammate(services, pro, options.toProId);
    const clients = await lockOwnClients(services, pro, clientIds);
    clients.forEach(requireWritable);

    await grantAccess(services, teammate.id, clients);
    if (options.copyRules) await copyRules(services, pro, teammate, clients);
    if (options.shareNotes) await sharePrivateNotes(services, pro, clientIds);
    if (!options.stayOnCareTeam)
      await revokeAccess(services, pro.id, clientIds);
    await recordCareTeamChange(services, pro, clientIds);
    await queueEmail(
      services,
      teammate,
      buildHandOverEmail(services.settings, pro, clientIds.length),
    );
  });

/** `options` matches takeBackSchema. Clients that `fromProId` has already left are skipped. */
export const takeBackClients = (outer, pro, options) =>
  inTransaction(outer, async (services) => {
    const teammate = await lockTeammate(services, pro, options.fromProId);
    const clients = await lockOwnClients(
      services,
      pro,
      uniq(options.clientIds),
    );
    const sharedClientIds = clients
      .filter(({proIds}) => proIds.includes(teammate.id))
      .map(({id}) => id);
    if (sharedClientIds.length === 0) return;
    await revokeAccess(services, teammate.id, sharedClientIds);
    await recordCareTeamChange(services, pro, sharedClientIds);
  });
