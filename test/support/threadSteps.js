import range from 'lodash/range.js';
import {postMessages} from '../../server/messages/posting.js';

export const getMessageInput = (page) =>
  page.getByRole('textbox', {name: 'Message'});

export const getMessageList = (page) =>
  page.getByRole('log', {name: 'Conversation'});

export async function sendMessage(page, text) {
  await getMessageInput(page).fill(text);
  await page.getByRole('button', {name: 'Send', exact: true}).click();
}

/** Posts "Note 1." to "Note `count`." from `pro`. The first is automated. */
export const postNumberedMessages = (server, pro, client, count) =>
  postMessages(
    server.services,
    range(1, count + 1).map((number) => ({
      clientId: client.clientId,
      senderId: pro.id,
      text: `Note ${number}.`,
      automated: number === 1,
    })),
  );
