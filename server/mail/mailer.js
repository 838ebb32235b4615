import nodemailer from 'nodemailer';

const TIMEOUT_MS = 10_000;
const THIS_MACHINE = ['localhost', '127.0.0.1', '[::1]'];

/** `send({to, subject, text, html})` rejects unless the mail server took the email. */
export function createMailer({smtpUrl, mailFrom}) {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      // A sign-in code must never cross a network in the clear.
      requireTLS: !THIS_MACHINE.includes(new URL(smtpUrl).hostname),
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    {from: mailFrom},
  );
  return {send: (email) => transport.sendMail(email)};
}
