import camelCase from 'lodash/camelCase.js';
import mapKeys from 'lodash/mapKeys.js';
import pickBy from 'lodash/pickBy.js';
import {z} from '../domain/fields.js';
import {StartError} from './errors.js';

// Each description completes the sentence "Set NAME to …".
const variables = {
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe(
      'PostgreSQL’s address, such as postgres://user:password@host/stepwell',
    ),
  PORT: z.coerce
    .number()
    .int()
    .min(0)
    .max(65535)
    .default(3000)
    .describe('a port number up to 65535'),
  PUBLIC_URL: z
    .url({protocol: /^https?$/})
    .transform((url) => new URL(url).origin)
    .describe(
      'the address that people open, such as https://stepwell.example.com',
    ),
  SMTP_URL: z
    .url({protocol: /^smtps?$/})
    .describe(
      'the mail server’s address, such as smtps://user:password@mail.example.com',
    ),
  MAIL_FROM: z
    .string()
    .includes('@')
    .describe('the sender of emails, such as "Stepwell <hello@example.com>"'),
  MEDIA_DIR: z.string().describe('the folder that keeps photos and videos'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('debug, info, warn, error or silent'),
};

/** Checks the environment's variables, and returns them in camelCase. */
export function readSettings(env) {
  const {data, error} = z.object(variables).safeParse(pickBy(env));
  if (error) {
    const [name] = error.issues[0].path;
    throw new StartError(`Set ${name} to ${variables[name].description}.`);
  }
  return mapKeys(data, (value, name) => camelCase(name));
}
