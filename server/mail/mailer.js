import nodemailer from 'nodemailer';

const TIMEOUT_MS = 10_000;

/** `send({to, subject, text, html})` rejects unless the mail server took the email. */
export function createMailer({smtpUrl, mailFrom}) {
  const transport = nodemailer.createTransport(
    {
      url: smtpUrl,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    {from: mailFrom},
  );
  return {send: (email) => transport.sendMail(email)};
}
