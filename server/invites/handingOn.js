import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import {updateClient} from '../clients/records.js';
import {findProgramme, listProgrammes} from '../programmes/queries.js';
import {saveProgramme} from '../programmes/saving.js';

/** The tables of what professionals write about a client, whose rows move as they are. */
const WRITTEN_BY_PROS = ['measures', 'notes'];

const both = (...texts) => uniq(texts.filter(Boolean)).join('\n');

const mergedProfile = (from, to) => ({
  goals: both(to.goals, from.goals),
  precautions: both(to.precautions, from.precautions),
  phone: to.phone || from.phone,
  conditionTags: uniqBy([...to.conditionTags, ...from.conditionTags], 'title'),
  ...(!to.onsetDate && {onsetDate: from.onsetDate, onsetKind: from.onsetKind}),
});

/**
 * Gives one record's care team, and all that they prepared, to another record.
 * Programmes arrive as drafts, saved by `pro`, who is on the first care team.
 */
export async function handOnPrepared(services, pro, from, to) {
  const {db, clock} = services;
  const members = await db
    .selectFrom('careTeam')
    .select('proId')
    .where('clientId', '=', from.id)
    .execute();
  await db
    .insertInto('careTeam')
    .values(
      members.map(({proId}) => ({
        clientId: to.id,
        proId,
        addedAt: clock.now(),
      })),
    )
    .onConflict((row) => row.doNothing())
    .execute();
  await updateClient(services, to.id, mergedProfile(from, to));

  for (const table of WRITTEN_BY_PROS) {
    await db
      .updateTable(table)
      .set({clientId: to.id})
      .where('clientId', '=', from.id)
      .execute();
  }
  for (const {id} of await listProgrammes(services, pro, from.id)) {
    const {title, startDate, weeks, workouts} = await findProgramme(
      services,
      id,
    );
    await saveProgramme(services, pro, to, {title, startDate, weeks, workouts});
  }
}
