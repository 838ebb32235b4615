import {earliestOf} from '../../domain/dates.js';
import {
  flagsAgain,
  isLatest,
  mayCorrect,
  resultOf,
} from '../../domain/logs/corrections.js';
import {lockClient} from '../clients/access.js';
import {inTransaction} from '../database/transaction.js';
import {forbidden} from '../errors.js';
import {announceChange} from '../live/announce.js';
import {matchToTargets} from './entries.js';
import {raiseFlag} from './painFlags.js';
import {readLog, requireLog} from './queries.js';

/** Applies a correction once, and keeps the values that it replaces. */
export const correctLog = (outer, user, client, logId, input) =>
  inTransaction(outer, async (services) => {
    const {db, clock} = services;
    await lockClient(db, client.id);
    const log = await readLog(services, client, logId);
    if (!mayCorrect(user, log)) throw forbidden();

    const now = clock.now();
    const correction = {
      ...resultOf(input),
      ...matchToTargets(input, log.targets),
      correctedAt: earliestOf(input.correctedAt, now),
    };
    const isApplied = isLatest(correction, log);
    const isNew = await db
      .insertInto('logCorrections')
      .values({
        logId,
        id: input.id,
        receivedAt: now,
        superseded: JSON.stringify(resultOf(isApplied ? log : correction)),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();

    if (isNew && isApplied) {
      await db
        .updateTable('logs')
        .set({
          ...correction,
          entries: JSON.stringify(correction.entries),
          totals: JSON.stringify(correction.totals),
          skips: JSON.stringify(correction.skips),
        })
        .where('id', '=', logId)
        .execute();
      if (flagsAgain(correction, log))
        await raiseFlag(services, user, client, {...log, ...correction});
      await announceChange(services, client.id);
    }
    return {
      isNew: Boolean(isNew),
      saved: await requireLog(services, client, logId),
    };
  });
