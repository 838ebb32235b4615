import uniq from 'lodash/uniq.js';
import {requireWritable} from '../clients/access.js';
import {inTransaction} from '../database/transaction.js';
import {copyRules} from '../engagement/handOver.js';
import {queueEmail} from '../mail/send.js';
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
    if (!options.stayOnCareTeam)
      await revokeAccess(services, pro.id, clientIds);
    await recordCareTeamChange(services, pro, clientIds);
    await queueEmail(
      services,
      teammate,
      buildHandOverEmail(services.settings, pro, clientIds.length),
    );
  });
