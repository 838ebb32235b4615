import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';

function nullIfCancelled(error) {
  if (['NotAllowedError', 'AbortError'].includes(error.name)) return null;
  throw error;
}

export const passkeys = {
  supported: browserSupportsWebAuthn(),
  create: (optionsJSON) =>
    startRegistration({optionsJSON}).catch(nullIfCancelled),
  get: (optionsJSON) =>
    startAuthentication({optionsJSON}).catch(nullIfCancelled),
};
