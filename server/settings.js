import camelCase from 'lodash/camelCase.js';
import mapKeys from 'lodash/mapKeys.js';
import pickBy from 'lodash/pickBy.js';
import {z} from '../domain/fields.js';
import {StartError} from './errors.js';

const commaList = (item) =>
  z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([]);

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
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.literal('localhost')])
    .default('0.0.0.0')
    .describe('the address to listen on, such as 127.0.0.1'),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: commaList(
    z
      .union([
        z.ipv4(),
        z.ipv6(),
        z.cidrv4(),
        z.cidrv6(),
        z.enum(['loopback', 'uniquelocal']),
      ])
      .refine((range) => !range.endsWith('/0')),
  ).describe('your proxy’s addresses, such as 127.0.0.1 or 10.0.0.0/24'),
  PUSH_GATEWAY: z.string().optional(),
  PRO_EMAIL_DOMAINS: commaList(
    z
      .string()
      .toLowerCase()
      .overwrite((domain) => domain.replace(/^@/, ''))
      .regex(z.regexes.domain),
  ).describe('a list of domains, such as clinic.example,gym.example'),
  REQUESTS_PER_MINUTE: z.coerce
    .number()
    .int()
    .min(100)
    .max(1_000_000_000)
    .default(30_000)
    .describe(
      'how many requests one IP address may make, from 100 to 1000000000',
    ),
  APP_ID: z
    .string()
    .regex(/^[\w-]+(\.[\w-]+)+$/)
    .default('app.stepwell')
    .describe('the phone app’s identifier, such as app.stepwell'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/)
    .optional()
    .describe('the 10 capitals and digits of your Apple team’s ID'),
  ANDROID_CERT_SHA256: commaList(
    z
      .string()
      .toUpperCase()
      .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/),
  ).describe(
    'the SHA-256 fingerprints of the Android app’s certificates, written as AB:CD:…',
  ),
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
