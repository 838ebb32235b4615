// Each command takes the services and its arguments, and returns a line to print.
import {endSessions} from '../accounts/sessions.js';
import {findUserByEmail} from '../accounts/users.js';
import {inTransaction} from '../database/transaction.js';
import {sendEmail} from '../mail/send.js';

async function requireUser(services, email) {
  const user = await findUserByEmail(services, email.trim().toLowerCase());
  if (!user) throw new Error(`No account has the email ${email}.`);
  return user;
}

// Passkeys are deleted too, or their holder could start a new session.
async function revokeCredentials(services, userId) {
  const {numDeletedRows: passkeyCount} = await services.db
    .deleteFrom('passkeys')
    .where('userId', '=', userId)
    .executeTakeFirst();
  const sessions = await endSessions(services, 'userId', '=', userId);
  return `Sessions ended: ${sessions.length}. Passkeys removed: ${passkeyCount}.`;
}

async function signOutUser(services, email) {
  const user = await requireUser(services, email);
  return revokeCredentials(services, user.id);
}

async function signOutAllUsers({db}) {
  const {numDeletedRows} = await db.deleteFrom('sessions').executeTakeFirst();
  return `Sessions ended: ${numDeletedRows}.`;
}

const cancelDeletion = (outerServices, email) =>
  inTransaction(outerServices, async (services) => {
    const user = await requireUser(services, email);
    if (!user.deletionRequestedAt)
      throw new Error(`${user.email} has no pending deletion request.`);
    await services.db
      .updateTable('users')
      .set({deletionRequestedAt: null, endedTokenHashes: null})
      .where('id', '=', user.id)
      .execute();
    await revokeCredentials(services, user.id);
    return `Deletion cancelled. ${user.email} can sign in with an emailed code.`;
  });

async function sendTestEmail(services, email) {
  await sendEmail(services, {
    to: email,
    content: {
      subject: 'A test email from Stepwell',
      heading: 'Email is working',
      paragraphs: [`${services.settings.publicUrl} can send sign-in codes.`],
      footnote: 'Whoever runs your Stepwell server sent this as a test.',
    },
  });
  return `The SMTP server accepted an email to ${email}.`;
}

export const COMMANDS = [
  {name: 'sign-out', parameters: ['<email>'], run: signOutUser},
  {name: 'sign-out-all', parameters: [], run: signOutAllUsers},
  {name: 'cancel-deletion', parameters: ['<email>'], run: cancelDeletion},
  {name: 'send-test-email', parameters: ['<email>'], run: sendTestEmail},
];
