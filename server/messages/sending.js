import {listCareTeam} from '../clients/careTeam.js';
import {prepared} from '../database/prepared.js';
import {conflict, forbidden} from '../errors.js';
import {requireAttachablePhoto} from '../media/access.js';
import {postMessages} from './posting.js';
import {findSentMessage} from './queries.js';

const findLog = prepared('select from logs where id = $1 and client_id = $2');

async function requireSendable(services, user, client, {imageUrl, logId}) {
  const {db} = services;
  if (imageUrl) await requireAttachablePhoto(services, user, imageUrl);
  if (logId && (await findLog(db, logId, client.id)).length === 0)
    throw forbidden();
  if (
    client.status === 'archived' &&
    (await listCareTeam(services, client.id)).length === 0
  ) {
    throw conflict('no_care_team', 'Nobody is on your care team to read this.');
  }
}

/** Posts a user's own message once, however often its clientMsgId arrives. */
export async function sendMessage(services, user, client, draft) {
  await requireSendable(services, user, client, draft);
  let isRepeat = false;
  try {
    await postMessages(services, [
      {...draft, clientId: client.id, senderId: user.id},
    ]);
  } catch (error) {
    if (error.constraint !== 'messages_sent_once') throw error;
    isRepeat = true;
  }
  const [message] = await findSentMessage(
    services.db,
    client.threadId,
    user.id,
    draft.clientMsgId,
  );
  return {message, isRepeat};
}
