import uniqBy from 'lodash/uniqBy.js';
import {delayed, weeksLost} from '../../domain/clients/pause.js';
import {publishOrSchedule} from './publishing.js';
import {findProgramme, listProgrammes} from './queries.js';
import {saveProgramme} from './saving.js';

/**
 * A programme's published version, its scheduled one and any later draft, in
 * that order, as `{state, content}`. Empty if it is neither published nor scheduled.
 */
async function loadVersionsInUse(services, programme) {
  const {id, status, publishedVersion, scheduled} = programme;
  const uses = [];
  if (status === 'published')
    uses.push({state: 'published', version: publishedVersion});
  if (scheduled) uses.push({state: 'scheduled', version: scheduled.version});
  if (uses.length > 0) uses.push({state: 'draft', version: programme.version});

  const versions = [];
  for (const {state, version} of uniqBy(uses, 'version')) {
    versions.push({
      state,
      content: await findProgramme(services, id, {version}),
    });
  }
  return versions;
}

/**
 * Delays a client's programmes by the weeks that `pause` takes from them. A draft
 * is saved again last, so that it stays the latest version. Needs the client's lock.
 */
export async function delayProgrammes(services, pro, client, pause, today) {
  const programmes = await listProgrammes(services, pro, client.id);
  const versions = [];
  for (const programme of programmes)
    versions.push(...(await loadVersionsInUse(services, programme)));

  const weeks = Math.max(
    0,
    ...versions
      .filter(({state}) => state !== 'draft')
      .map(({content}) => weeksLost(content, pause, today)),
  );
  if (weeks === 0) return;

  const latestVersions = new Map(
    programmes.map(({id, version}) => [id, version]),
  );
  for (const {state, content} of versions) {
    const delayedContent = delayed(content, {from: pause.from, weeks, today});
    if (state === 'published' && delayedContent === content) continue;
    const saved = await saveProgramme(services, pro, client, {
      ...delayedContent,
      baseVersion: latestVersions.get(content.id),
      publish: state === 'published',
    });
    latestVersions.set(saved.id, saved.version);
    if (state === 'scheduled') {
      const {proId, message} = content.scheduled;
      await publishOrSchedule(services, client, saved, {
        onStart: true,
        proId,
        message,
      });
    }
  }
}
