import {
  changesTo,
  email,
  personName,
  phoneNumber,
  text,
  timeZone,
  z,
} from '../fields.js';
import {CODE} from './rules.js';

/** Just the digits, whether typed with a space or pasted with the words around them. */
export const digitsOf = (typed) => {
  const plain = typed.normalize('NFKC');
  return (plain.match(/\b\d{3}[\s-]?\d{3}\b/)?.[0] ?? plain).replace(/\D/g, '');
};

export const oneTimeCode = z
  .string()
  .max(1000, {abort: true})
  .overwrite(digitsOf)
  .length(CODE.digits, `Enter the ${CODE.digits} digits from the email.`);

/** A random token that the server gave out. */
export const secretToken = z
  .string()
  .regex(/^[\w-]{1,200}$/, 'This isn’t a token that Stepwell gave out.');

export const deviceName = text(120).default('');

/** The fields that every way of signing in takes. */
export const signInOptions = {
  session: z.enum(['token', 'cookie']).default('token'),
  deviceName,
};

const units = z.enum(['kg', 'lb']);

export const emailSchema = z.object({email});
export const codeSchema = z.object({code: oneTimeCode});
export const provenEmailSchema = z.object({email, code: oneTimeCode});
export const codeSignInSchema = provenEmailSchema.extend(signInOptions);

export const profileSchema = z.object({
  name: personName,
  clinicName: text(80).default(''),
  clinicPhone: phoneNumber.default(''),
});

export const newProSchema = profileSchema.pick({name: true, clinicName: true});

export const signupSchema = newProSchema.extend({
  signupToken: secretToken,
  tz: timeZone,
  units: units.default('kg'),
  ...signInOptions,
});

export const accountChangesSchema = changesTo(
  profileSchema.extend({tz: timeZone, units}),
);
