import {Passkey} from 'react-native-passkey';

// The outcomes that a browser, too, reports as a cancellation.
const NOTHING_CHOSEN = ['UserCancelled', 'TimedOut'];

async function credentialFrom(ceremony) {
  try {
    // iOS leaves out the extension results when there are none.
    return {clientExtensionResults: {}, ...(await ceremony)};
  } catch (failure) {
    if (NOTHING_CHOSEN.includes(failure.error)) return null;
    const error = new Error(failure.message, {cause: failure});
    if (failure.error === 'CredentialAlreadyExists') {
      error.name = 'InvalidStateError';
    }
    throw error;
  }
}

export const passkeys = {
  supported: Passkey.isSupported(),
  create: (options) => credentialFrom(Passkey.create(options)),
  get: (options) => credentialFrom(Passkey.get(options)),
};
