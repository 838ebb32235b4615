import {CODE} from '../../domain/accounts/rules.js';

const CODE_EMAILS = {
  signIn: {
    subject: 'Your Stepwell sign-in code',
    heading: 'Your sign-in code',
    use: 'sign in',
  },
  confirm: {
    subject: 'Your Stepwell confirmation code',
    heading: 'Confirm that it’s you',
    use: 'change your email, passkeys or signed-in devices',
  },
  newEmail: {
    subject: 'Confirm your new email for Stepwell',
    heading: 'Confirm your new email',
    use: 'use this address from now on',
  },
};

export function codeEmail(purpose, code) {
  const {use, ...titles} = CODE_EMAILS[purpose];
  return {
    ...titles,
    paragraphs: [
      `Enter this code in Stepwell to ${use}. It works once, within ${CODE.minutes} minutes.`,
    ],
    code,
    footnote:
      'Keep this code to yourself: nobody from your clinic will ask for it. If you didn’t ask for a code, you can ignore this email.',
  };
}

export const emailChangedEmail = (newEmail) => ({
  subject: 'Your Stepwell email has changed',
  heading: 'Your email has changed',
  paragraphs: [
    `You now sign in to Stepwell with ${newEmail}. This address no longer opens your account.`,
  ],
  footnote: 'If you didn’t make this change, tell your clinic at once.',
});

export const passkeyAddedEmail = {
  subject: 'A passkey was added to your Stepwell account',
  heading: 'You have a new passkey',
  paragraphs: [
    'You can now sign in to Stepwell with your fingerprint, face or screen lock.',
  ],
  footnote:
    'If you didn’t add it, open Settings in Stepwell, remove the passkey and sign out your other devices.',
};
