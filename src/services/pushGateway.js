import {logUnexpectedError} from './http.js';

/**
 * The PushGateway. Stepwell ships none: an operator hands one half to the
 * server and the other to the phone's entry, as docs/push.md shows.
 *
 * On the server
 *   send(userId, title, body, {tokens, link})   rejects if it should be tried again
 *
 * In the app, as `device.push`
 *   getToken()            resolves to the vendor's token for this device
 *   register(token)       the server now holds this token, so delivery may begin
 *   onReceive(handler)    returns the function that ends the subscription. The
 *                         handler takes {userId, title, body, link, opened}, where
 *                         `opened` means that the user tapped it outside the app
 */

/**
 * Keeps this sign-in's DeviceToken in step with the vendor's token and the
 * permission, either of which can change while the app is away. Returns its stop.
 */
export function keepTokenRegistered({device, http}) {
  const {push, platform, permissions, foreground, network} = device;
  if (!push || platform === 'web') return undefined;
  const url = '/me/device-token';
  let registered;
  let running = null;

  async function register() {
    let state = await permissions.check('notifications');
    if (state === 'undecided')
      state = await permissions.request('notifications');
    const token = state === 'granted' ? await push.getToken() : null;
    if (token === registered) return;
    if (token) {
      await http.request({url, method: 'PUT', body: {token, platform}});
      await push.register(token);
    } else {
      // With no token, the server emails instead.
      await http.request({url, method: 'DELETE'});
    }
    registered = token;
  }

  function registerIf(isPossible) {
    if (!isPossible) return;
    running ??= register()
      .catch(logUnexpectedError)
      .finally(() => {
        running = null;
      });
  }

  const stops = [
    foreground.subscribe(registerIf),
    network.subscribe(registerIf),
  ];
  return () => stops.forEach((stop) => stop());
}
