// WebAuthn's answers in their JSON form.
import {z} from '../fields.js';
import {deviceName, signInOptions} from './schema.js';

const encoded = (max) =>
  z
    .string()
    .max(max, {abort: true})
    .regex(/^[\w-]+={0,2}$/, 'This must be base64url.');

const credential = (response) =>
  z.object({
    id: encoded(1400),
    rawId: encoded(1400),
    type: z.literal('public-key').default('public-key'),
    response: z.object({clientDataJSON: encoded(4000), ...response}),
  });

export const newPasskeySchema = credential({
  attestationObject: encoded(20_000),
}).extend({deviceName});

export const passkeySignInSchema = credential({
  authenticatorData: encoded(4000),
  signature: encoded(8000),
}).extend(signInOptions);
