import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import {addTime, MINUTE} from '../../domain/dates.js';
import {conflict, forbidden, Refusal} from '../errors.js';
import {queueEmail} from '../mail/send.js';
import {androidOrigins} from './associations.js';
import {passkeyAddedEmail} from './emails.js';
import {requireProof} from './proof.js';
import {hashToken} from './tokens.js';

const CEREMONY_LASTS = 5 * MINUTE;
const SHOWN = ['id', 'deviceName', 'createdAt', 'lastUsedAt'];

const refused = (message = 'That passkey didn’t work. Please try again.') =>
  new Refusal(400, 'passkey_refused', message);

const siteOf = ({publicUrl}) => new URL(publicUrl).hostname;

async function keepChallenge({db, clock}, options, userId) {
  await db
    .insertInto('passkeyChallenges')
    .values({
      challengeHash: hashToken(options.challenge),
      userId,
      expiresAt: addTime(clock.now(), CEREMONY_LASTS),
    })
    .execute();
  return options;
}

/** Checks a device's answer against a challenge that was given to `userId`, once. */
async function verify({db, clock, settings, log}, check, userId, options) {
  const spendChallenge = async (challenge) => {
    const {numDeletedRows} = await db
      .deleteFrom('passkeyChallenges')
      .where('challengeHash', '=', hashToken(challenge))
      .where('userId', 'is not distinct from', userId)
      .where('expiresAt', '>', clock.now())
      .executeTakeFirst();
    return numDeletedRows > 0;
  };
  const result = await check({
    expectedChallenge: spendChallenge,
    expectedOrigin: [settings.publicUrl, ...androidOrigins(settings)],
    expectedRPID: siteOf(settings),
    requireUserVerification: true,
    ...options,
  }).catch((err) => log.info({err}, 'A passkey was refused'));
  if (!result?.verified) throw refused();
  return result;
}

export async function offerNewPasskey(services, user) {
  await requireProof(services, user);
  const options = await generateRegistrationOptions({
    rpName: 'Stepwell',
    rpID: siteOf(services.settings),
    userID: Buffer.from(user.id),
    userName: user.email,
    userDisplayName: user.name,
    timeout: CEREMONY_LASTS,
    authenticatorSelection: {
      residentKey: 'required',
      userVerification: 'required',
    },
    excludeCredentials: await services.db
      .selectFrom('passkeys')
      .select('credentialId as id')
      .where('userId', '=', user.id)
      .execute(),
  });
  return keepChallenge(services, options, user.id);
}

export async function addPasskey(services, user, {deviceName, ...response}) {
  const {
    registrationInfo: {credential},
  } = await verify(services, verifyRegistrationResponse, user.id, {response});
  const passkey = await services.db
    .insertInto('passkeys')
    .values({
      userId: user.id,
      credentialId: credential.id,
      publicKey: Buffer.from(credential.publicKey),
      counter: credential.counter,
      deviceName,
      createdAt: services.clock.now(),
    })
    .onConflict((row) => row.doNothing())
    .returning(SHOWN)
    .executeTakeFirstOrThrow(() =>
      conflict('passkey_exists', 'This passkey has already been added.'),
    );
  await queueEmail(services, user, passkeyAddedEmail);
  return passkey;
}

/** Names no account: the device offers whichever passkeys it holds for this site. */
export async function offerPasskeySignIn(services) {
  const options = await generateAuthenticationOptions({
    rpID: siteOf(services.settings),
    timeout: CEREMONY_LASTS,
    userVerification: 'required',
  });
  return keepChallenge(services, options, null);
}

/** The id of the user whom this assertion proves. */
export async function provePasskey(services, response) {
  const {db, clock} = services;
  const {id, userId, publicKey, counter} = await db
    .selectFrom('passkeys')
    .selectAll()
    .where('credentialId', '=', response.id)
    .executeTakeFirstOrThrow(() =>
      refused('This passkey has been removed. Sign in with an emailed code.'),
    );
  const {authenticationInfo} = await verify(
    services,
    verifyAuthenticationResponse,
    null,
    {response, credential: {id: response.id, publicKey, counter}},
  );
  await db
    .updateTable('passkeys')
    .set({counter: authenticationInfo.newCounter, lastUsedAt: clock.now()})
    .where('id', '=', id)
    .execute();
  return userId;
}

export const listPasskeys = ({db}, user) =>
  db
    .selectFrom('passkeys')
    .select(SHOWN)
    .where('userId', '=', user.id)
    .orderBy('createdAt')
    .execute();

export async function removePasskey(services, user, id) {
  const passkeys = await listPasskeys(services, user);
  if (!passkeys.some((passkey) => passkey.id === id)) throw forbidden();
  await requireProof(services, user);
  await services.db.deleteFrom('passkeys').where('id', '=', id).execute();
}
