// Moves what professionals prepared on a `source` record to the `target` record
// that replaces it. The caller has locked both.
import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import {updateClient} from '../clients/records.js';
import {prepared} from '../database/prepared.js';
import {announceThreadChange} from '../live/announce.js';
import {postMessages} from '../messages/posting.js';
import {findProgramme, listProgrammes} from '../programmes/queries.js';
import {saveProgramme} from '../programmes/saving.js';

/** Tables that only professionals write to, whose rows move unchanged. */
const MOVED_TABLES = ['measures', 'notes'];

const copyCareTeam = prepared(`
  insert into care_team (client_id, pro_id, added_at)
  select $2, pro_id, $3 from care_team where client_id = $1
  on conflict do nothing`);

const moveRuleClients = prepared(`
  with removed as (delete from rule_clients where client_id = $1 returning rule_id)
  insert into rule_clients (rule_id, client_id) select rule_id, $2 from removed
  on conflict do nothing`);

// An erased sender's messages are empty.
const findMessages = prepared(`
  select sender_id, text, image_url from messages
  where thread_id = (select id from threads where client_id = $1) and sender_id is not null
  order by seq`);

const joinLines = (...texts) => uniq(texts.filter(Boolean)).join('\n');

const mergeProfiles = (source, target) => ({
  goals: joinLines(target.goals, source.goals),
  precautions: joinLines(target.precautions, source.precautions),
  phone: target.phone || source.phone,
  conditionTags: uniqBy(
    [...target.conditionTags, ...source.conditionTags],
    'title',
  ),
  ...(!target.onsetDate && {
    onsetDate: source.onsetDate,
    onsetKind: source.onsetKind,
  }),
});

async function copyProgrammesAsDrafts(services, pro, source, target) {
  const programmes = await listProgrammes(services, pro, source.id);
  // Oldest first, so that the copies are listed in the same order.
  for (const {id} of programmes.toReversed()) {
    const {title, startDate, weeks, workouts} = await findProgramme(
      services,
      id,
    );
    await saveProgramme(services, pro, target, {
      title,
      startDate,
      weeks,
      workouts,
    });
  }
}

/** Transfers everything but logs and messages. `pro` is on the care team of `source`. */
export async function transferPreparedData(services, pro, source, target) {
  const {db, clock} = services;
  await copyCareTeam(db, source.id, target.id, clock.now());
  await announceThreadChange(services, target.id);
  await updateClient(services, target.id, mergeProfiles(source, target));
  for (const table of MOVED_TABLES) {
    await db
      .updateTable(table)
      .set({clientId: target.id})
      .where('clientId', '=', source.id)
      .execute();
  }
  await moveRuleClients(db, source.id, target.id);
  await copyProgrammesAsDrafts(services, pro, source, target);
}

/** Posts the messages of `source` as new ones in the thread of `target`. */
export async function repostMessages(services, source, target) {
  const messages = await findMessages(services.db, source.id);
  await postMessages(
    services,
    messages.map((message) => ({
      ...message,
      clientId: target.id,
      deferred: true,
    })),
  );
}
