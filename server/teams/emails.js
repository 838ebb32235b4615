import {INVITE_DAYS} from '../../domain/clients/invites.js';

export const buildTeamInviteEmail = ({publicUrl}, inviter, team) => ({
  subject: `${inviter.name} has invited you to a team on Stepwell`,
  heading: `Join ${team.name}`,
  paragraphs: [
    `${inviter.name} has invited you to their team on Stepwell, where colleagues share templates and look after clients together.`,
    'Sign in with this address and open Team in Settings to accept or decline. If you’re new to Stepwell, create a professional account with it first.',
  ],
  button: {label: 'See the invite', url: `${publicUrl}/app/settings/team`},
  footnote: `This invite lasts ${INVITE_DAYS} days. If you weren’t expecting it, you can ignore it.`,
});

/** Contains `clientCount` but no client names, which would be health data. */
export function buildHandOverEmail({publicUrl}, sender, clientCount) {
  const clients = clientCount === 1 ? 'a client' : `${clientCount} clients`;
  return {
    subject: `${sender.name} has handed over ${clients} to you`,
    heading: 'Your client list has grown',
    paragraphs: [
      `${sender.name} has handed over ${clients} to you on Stepwell. Their messages and flags now reach you.`,
    ],
    button: {label: 'Open your clients', url: `${publicUrl}/app/clients`},
  };
}
