import {randomUUID} from 'node:crypto';
import {requireClient, requireWritable} from '../clients/access.js';
import {recordAccess} from '../clients/accessHistory.js';
import {prepared} from '../database/prepared.js';
import {inTransaction} from '../database/transaction.js';
import {findPublishedProgrammeId} from '../programmes/queries.js';
import {saveProgramme} from '../programmes/saving.js';
import {readTemplate} from './queries.js';

// A repeated request names the same programmes. The fixed order keeps two
// requests from waiting for each other's clients.
const nameCopies = prepared(`
  select distinct client_id, md5($2 || client_id::text)::uuid as id
  from unnest($1::uuid[]) client_id order by client_id`);

/** With a published programme, returns 'onStart' so that it runs until the copy's start date. */
const getPublishMode = async (services, clientId) =>
  (await findPublishedProgrammeId(services, clientId)) ? 'onStart' : true;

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
      const publishMode = publish && (await getPublishMode(services, clientId));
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
