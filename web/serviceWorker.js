import pTimeout from 'p-timeout';
import {foreground} from './device/presence.js';

// Every running tab holds this Web Lock in shared mode.
const RELEASE_LOCK = 'stepwell-release';
const ACTIVATION_TIMEOUT_MS = 5_000;

// Undefined in some embedded browsers, where the app then needs a connection.
const {serviceWorker, locks} = navigator;

async function activateWaitingWorker() {
  const registration = await serviceWorker.getRegistration();
  if (!registration?.waiting) return;
  const controllerChange = new Promise((resolve) =>
    serviceWorker.addEventListener('controllerchange', resolve, {once: true}),
  );
  registration.waiting.postMessage({type: 'SKIP_WAITING'});
  await pTimeout(controllerChange, {milliseconds: ACTIVATION_TIMEOUT_MS});
}

/** Resolves once this tab has the shared lock, which it holds until it closes. */
function acquireSharedLock() {
  return new Promise((resolve, reject) => {
    function holdLock() {
      resolve();
      return new Promise(() => {});
    }
    locks.request(RELEASE_LOCK, {mode: 'shared'}, holdLock).catch(reject);
  });
}

/**
 * Activates a downloaded release, unless another tab is open: activation deletes
 * the previous release's chunks. Resolves to whether this page must reload.
 */
export async function activateNewRelease() {
  if (!serviceWorker) return false;
  const initialController = serviceWorker.controller;
  await locks.request(RELEASE_LOCK, {ifAvailable: true}, async (lock) => {
    if (lock && initialController) await activateWaitingWorker();
  });
  await acquireSharedLock();
  return (
    initialController !== null && serviceWorker.controller !== initialController
  );
}

function logUpdateError(error) {
  // A TypeError is a network failure, and the next foreground event retries.
  if (!(error instanceof TypeError)) console.error(error);
}

/** Also checks for a new release whenever the tab returns to the foreground. */
export function registerServiceWorker() {
  if (!serviceWorker) return;
  serviceWorker.register('/app/sw.js', {scope: '/app'}).catch(logUpdateError);
  serviceWorker.ready.then((registration) =>
    foreground.subscribe((isActive) => {
      if (isActive) registration.update().catch(logUpdateError);
    }),
  );
}
