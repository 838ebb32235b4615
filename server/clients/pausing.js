import {openPause} from '../../domain/clients/pause.js';
import {addDays, dateIn} from '../../domain/dates.js';
import {conflict} from '../errors.js';
import {delayProgrammes} from '../programmes/delaying.js';
import {changeRecord} from './records.js';

async function findOpenPause({db}, clientId, today) {
  const breaks = await db
    .selectFrom('clientBreaks')
    .select(['id', 'kind', 'fromDate as from', 'toDate as to', 'endedAt'])
    .where('clientId', '=', clientId)
    .execute();
  return openPause(breaks, today);
}

export const pauseClient = (outer, pro, clientId, pause) =>
  changeRecord(outer, clientId, async (services, client) => {
    if (client.status !== 'active')
      throw conflict('not_active', 'Only an active client can be paused.');
    const today = dateIn(services.clock.now(), client.tz);
    const existing = await findOpenPause(services, clientId, today);
    if (existing?.from === pause.from && existing.to === pause.to) return;
    if (existing) {
      throw conflict(
        'already_paused',
        `${client.name} already has a pause. End that one first.`,
      );
    }
    await services.db
      .insertInto('clientBreaks')
      .values({clientId, kind: 'pause', fromDate: pause.from, toDate: pause.to})
      .execute();
    if (pause.resumeWhereStopped)
      await delayProgrammes(services, pro, client, pause, today);
  });

/** Workouts are due again from today. A pause that hasn't begun is called off. */
export const endPause = (outer, clientId) =>
  changeRecord(outer, clientId, async (services, {tz}) => {
    const {db, clock} = services;
    const today = dateIn(clock.now(), tz);
    const pause = await findOpenPause(services, clientId, today);
    if (!pause) return;
    const change =
      pause.from > today
        ? db.deleteFrom('clientBreaks')
        : db
            .updateTable('clientBreaks')
            .set({toDate: addDays(today, -1), endedAt: clock.now()});
    await change.where('id', '=', pause.id).execute();
  });
