import uniqBy from 'lodash/uniqBy.js';
import {delayed, openPause, weeksLost} from '../../domain/clients/pause.js';
import {addDays, dateIn} from '../../domain/dates.js';
import {conflict} from '../errors.js';
import {findProgramme, listProgrammes} from '../programmes/queries.js';
import {saveProgramme} from '../programmes/saving.js';
import {changeRecord} from './records.js';

async function findOpenPause({db}, clientId, today) {
  const breaks = await db
    .selectFrom('clientBreaks')
    .select(['id', 'kind', 'fromDate as from', 'toDate as to', 'endedAt'])
    .where('clientId', '=', clientId)
    .execute();
  return openPause(breaks, today);
}

/** What is published, what waits to be, and any draft made since, in that order. */
async function versionsInUse(services, programme) {
  const {id, status, publishedVersion, scheduled, version} = programme;
  const promised = [
    status === 'published' && {version: publishedVersion, publish: true},
    scheduled && {...scheduled, publish: 'onStart'},
  ].filter(Boolean);
  if (promised.length === 0) return [];
  const versions = [];
  for (const use of uniqBy([...promised, {version}], 'version')) {
    const content = await findProgramme(services, id, {version: use.version});
    versions.push({...content, publish: use.publish, message: use.message});
  }
  return versions;
}

// A draft is saved again on top, so that it is neither published nor buried.
async function delayProgrammes(services, pro, client, pause, today) {
  const programmes = await listProgrammes(services, pro, client.id);
  const versions = [];
  for (const programme of programmes)
    versions.push(...(await versionsInUse(services, programme)));
  const weeks = Math.max(
    0,
    ...versions
      .filter(({publish}) => publish)
      .map((version) => weeksLost(version, pause, today)),
  );
  if (weeks === 0) return;

  const latest = new Map(programmes.map(({id, version}) => [id, version]));
  for (const version of versions) {
    const content = delayed(version, {from: pause.from, weeks, today});
    if (content === version && version.publish === true) continue;
    const saved = await saveProgramme(services, pro, client, {
      ...content,
      baseVersion: latest.get(version.id),
    });
    latest.set(saved.id, saved.version);
  }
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
