import {randomUUID} from 'node:crypto';
import {requireClient, requireWritable} from '../clients/access.js';
import {prepared} from '../database/prepared.js';
import {inTransaction} from '../database/transaction.js';
import {recordAccess} from '../plugins/accessHistory.js';
import {saveProgramme} from '../programmes/saving.js';
import {readTemplate} from './queries.js';

// A repeated request names the same programmes. The fixed order keeps two
// requests from waiting for each other's clients.
const nameCopies = prepared(`
  select distinct client_id, md5($2 || client_id::text)::uuid as id
  from unnest($1::uuid[]) client_id order by client_id`);

const findPublishedProgrammes = prepared(`
  select id from programmes where client_id = $1 and status = 'published'`);

/** With a published programme, returns 'onStart' so that it runs until the copy's start date. */
async function getPublishMode(db, clientId) {
  const published = await findPublishedProgrammes(db, clientId);
  return published.length > 0 ? 'onStart' : true;
}

/** Gives each client a programme of their own, or none of them one. */
export const applyTemplate = (
  outer,
  pro,
  templateId,
  {clientIds, requestId = randomUUID(), startDate, publish},
) =>
  inTransaction(outer, async (services) => {
    const {title, weeks, workouts} = await readTemplate(
      services,
      pro,
      templateId,
    );
    const content = {
      title,
      startDate,
      weeks,
      workouts: workouts.map(({id, ...workout}) => workout),
    };
    const programmes = [];
    for (const {clientId, id} of await nameCopies(
      services.db,
      clientIds,
      requestId,
    )) {
      const client = await requireClient(services, pro, clientId);
      requireWritable(client);
      const publishMode =
        publish && (await getPublishMode(services.db, clientId));
      programmes.push(
        await saveProgramme(services, pro, client, {
          ...content,
          id,
          publish: publishMode,
        }),
      );
    }
    await recordAccess(services, {
      clientIds,
      proId: pro.id,
      area: 'Programmes',
      action: 'changed',
    });
    return programmes;
  });
