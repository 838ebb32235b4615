import {isTemporary} from '../../src/services/http.js';
import {createMovableClock} from '../movableClock.js';
import {devCall} from './devCall.js';

const OFFSET_KEY = 'dev.clockOffset';
const POLL_MS = 3000;

/** The device, with a clock that follows the dev server's, offline too. */
export async function withDevClock(device) {
  const clock = createMovableClock();
  const listeners = new Set();
  let isOnline = true;

  async function follow() {
    try {
      const {offsetMs} = await devCall(device, 'clock');
      if (offsetMs === clock.offsetMs) return;
      clock.offsetMs = offsetMs;
      await device.storage.setItem(OFFSET_KEY, String(offsetMs));
      // To the app, a jump in time is a return from the background.
      for (const active of [false, true])
        listeners.forEach((listener) => listener(active));
    } catch (error) {
      if (!isTemporary(error)) throw error;
    }
  }

  clock.offsetMs = Number(await device.storage.getItem(OFFSET_KEY));
  await follow();
  device.network.subscribe((online) => (isOnline = online));
  setInterval(() => isOnline && follow(), POLL_MS);

  function subscribe(listener) {
    listeners.add(listener);
    const unsubscribe = device.foreground.subscribe(listener);
    return () => {
      listeners.delete(listener);
      unsubscribe();
    };
  }
  return {...device, clock, foreground: {subscribe}};
}
