import texts from '../../assets/texts/accounts.js';
import {DeviceError} from '../../services/device.js';

/** Runs the device's passkey prompt, whose own errors are written for programmers. */
export async function askDevice(prompt) {
  try {
    return await prompt();
  } catch (cause) {
    const code = cause.name === 'InvalidStateError' ? 'duplicate' : 'failed';
    throw new DeviceError({code, message: texts.passkeys[code]}, {cause});
  }
}
