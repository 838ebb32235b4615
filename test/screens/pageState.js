import {expect} from '@playwright/test';

const IDLE_INTERVAL_MS = 150;

export const DISPLAYS = {
  320: {width: 320, height: 640, colorScheme: 'light'},
  390: {width: 390, height: 844, colorScheme: 'light'},
  820: {width: 820, height: 1180, colorScheme: 'light'},
  1360: {width: 1360, height: 840, colorScheme: 'light'},
  '1360-dark': {width: 1360, height: 840, colorScheme: 'dark'},
  '390-dark': {width: 390, height: 844, colorScheme: 'dark'},
};

/** Waits until no skeleton shows and the markup has stopped changing. */
async function waitUntilIdle(page, {network} = {}) {
  let previousMarkup;
  await expect(async () => {
    const markup = await page.locator('body').innerHTML();
    const isUnchanged = markup === previousMarkup;
    previousMarkup = markup;
    expect(isUnchanged, 'The markup is still changing').toBe(true);
    expect(await page.getByRole('heading').count()).toBeGreaterThan(0);
    expect(await page.locator('[aria-busy=true]').count()).toBe(0);
    const skeletonCount = await page
      .getByRole('progressbar', {name: 'Loading'})
      .count();
    expect(skeletonCount > 0).toBe(network === 'pending');
  }).toPass({intervals: [IDLE_INTERVAL_MS], timeout: 60_000});
}

async function interceptApiRequests(page, network) {
  const isDataRequest = ({pathname}) => !/^\/(app|auth)\b/.test(pathname);
  // A route handler that never responds leaves its request pending.
  if (network === 'pending') await page.route(isDataRequest, () => {});
  if (network === 'failing')
    await page.route(isDataRequest, (route) => route.abort());
}

async function runStep(page, inbox, {value, codeSentTo, ...target}) {
  const [[role, name]] = Object.entries(target);
  const control = page.getByRole(role, {name, exact: true}).first();
  await control.waitFor();
  const text = codeSentTo ? inbox.codeFor(codeSentTo) : value;
  await (text ? control.fill(text) : control.click());
}

async function goOffline(page) {
  // These pages block the service worker, which would serve the lazy chunks.
  await page.route('**/app/assets/*', (route) => {
    const {pathname} = new URL(route.request().url());
    return route.fulfill({path: `dist${pathname}`});
  });
  await page.context().setOffline(true);
}

/** Brings `page` into one of SCREEN_STATES, whose resolved address is `url`. */
export async function enterState(page, inbox, state, url) {
  await interceptApiRequests(page, state.network);
  await page.goto(url);
  for (const step of state.steps) await runStep(page, inbox, step);
  // Otherwise the last step's pointer leaves a hover highlight.
  await page.mouse.move(0, 0);
  await waitUntilIdle(page, state);
  if (state.network === 'offline') await goOffline(page);
}

/** Opens `path`, which is relative to /app, in the running app. */
export async function navigateWithoutReload(page, path) {
  const pathname = `/app/${path}`;
  await page.evaluate((url) => {
    globalThis.history.pushState(null, '', url);
    globalThis.dispatchEvent(new Event('popstate'));
  }, pathname);
  await waitUntilIdle(page);
  await expect(page).toHaveURL((url) => url.pathname === pathname);
}

export async function switchDisplay(page, state, displayName) {
  const {colorScheme, ...viewport} = DISPLAYS[displayName];
  await page.setViewportSize(viewport);
  await page.emulateMedia({colorScheme});
  await waitUntilIdle(page, state);
}
