import {createBrowserDevice} from './device/index.js';
import {mount} from './mount.js';
import {activateNewRelease, registerServiceWorker} from './serviceWorker.js';

// Releases change only before the first render, when a reload can lose nothing.
async function startApp() {
  const needsReload = await activateNewRelease().catch(console.error);
  if (needsReload) {
    location.reload();
    return;
  }
  mount({device: createBrowserDevice()});
  registerServiceWorker();
}

startApp();
