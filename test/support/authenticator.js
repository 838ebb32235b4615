// A passkey in software, for server tests. Browser tests use Chromium's own.
import {generateKeyPairSync, hash, randomBytes, sign} from 'node:crypto';
import {isoCBOR} from '@simplewebauthn/server/helpers';

const [PRESENT, VERIFIED, HAS_CREDENTIAL] = [0x01, 0x04, 0x40];

const sha256 = (data) => hash('sha256', data, 'buffer');
const encode = (bytes) => Buffer.from(bytes).toString('base64url');
const decode = (text) => Buffer.from(text, 'base64url');

// Its counter stays at 0, as a synced passkey's does.
const header = (site, flags) =>
  Buffer.concat([sha256(site), Buffer.of(flags, 0, 0, 0, 0)]);

export function createAuthenticator(ownOrigin) {
  const id = randomBytes(16);
  const {privateKey, publicKey} = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const {x, y} = publicKey.export({format: 'jwk'});
  const coseKey = new Map([
    [1, 2],
    [3, -7],
    [-1, 1],
    [-2, decode(x)],
    [-3, decode(y)],
  ]);
  const credential = (clientData, response) => ({
    id: encode(id),
    rawId: encode(id),
    type: 'public-key',
    response: {clientDataJSON: encode(clientData), ...response},
  });

  return {
    create({challenge, rp}) {
      const authData = Buffer.concat([
        header(rp.id, PRESENT | VERIFIED | HAS_CREDENTIAL),
        Buffer.alloc(16),
        Buffer.of(0, id.length),
        id,
        isoCBOR.encode(coseKey),
      ]);
      const attestation = {fmt: 'none', attStmt: new Map(), authData};
      return credential(
        JSON.stringify({type: 'webauthn.create', challenge, origin: ownOrigin}),
        {
          attestationObject: encode(
            isoCBOR.encode(new Map(Object.entries(attestation))),
          ),
        },
      );
    },

    get({challenge, rpId}, {origin = ownOrigin, verified = true} = {}) {
      const clientData = JSON.stringify({
        type: 'webauthn.get',
        challenge,
        origin,
      });
      const authData = header(rpId, verified ? PRESENT | VERIFIED : PRESENT);
      const signed = Buffer.concat([authData, sha256(clientData)]);
      return credential(clientData, {
        authenticatorData: encode(authData),
        signature: encode(sign('sha256', signed, privateKey)),
      });
    },
  };
}

/** Gives this person a passkey, and returns the authenticator that holds it. */
export async function addPasskey(person, origin, deviceName = 'iPhone') {
  const authenticator = createAuthenticator(origin);
  const made = authenticator.create(await person.post('/me/passkeys/options'));
  await person.post('/me/passkeys', {...made, deviceName});
  return authenticator;
}
