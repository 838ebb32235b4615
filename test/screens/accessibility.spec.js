import axe from 'axe-core';
import groupBy from 'lodash/groupBy.js';
import partition from 'lodash/partition.js';
import {expect} from '../support/browser.js';
import {test} from './fixtures.js';
import {navigateWithoutReload, switchDisplay} from './pageState.js';
import {isPathOnly, resolvePath, SCREEN_STATES} from './states.js';

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations'],
};

// Together these cover both layouts and both colour schemes.
const DISPLAY_NAMES = ['390', '1360-dark'];

async function findViolations(page) {
  const violations = await page.evaluate(
    async (options) => (await globalThis.axe.run(options)).violations,
    AXE_OPTIONS,
  );
  return violations.flatMap(({id, nodes}) =>
    nodes.map(({html, failureSummary}) => `${id}: ${html}\n${failureSummary}`),
  );
}

// Loading the app costs more than checking a screen, so a user's path-only states share a page.
const [pathOnlyStates, isolatedStates] = partition(SCREEN_STATES, isPathOnly);

for (const [user, states] of Object.entries(
  groupBy(pathOnlyStates, (state) => state.user ?? 'a guest'),
)) {
  test(`the screens of ${user} have no WCAG 2.2 AA violation`, async ({
    openState,
    screenData,
  }) => {
    test.slow();
    const page = await openState(states[0]);
    await page.evaluate(axe.source);
    for (const displayName of DISPLAY_NAMES) {
      await switchDisplay(page, states[0], displayName);
      for (const {name, path} of states) {
        await navigateWithoutReload(
          page,
          resolvePath(path, screenData.pathParams),
        );
        expect(await findViolations(page), `${name} at ${displayName}`).toEqual(
          [],
        );
      }
    }
  });
}

for (const state of isolatedStates) {
  test(`${state.name} has no WCAG 2.2 AA violation`, async ({openState}) => {
    const page = await openState(state);
    await page.evaluate(axe.source);
    for (const displayName of DISPLAY_NAMES) {
      await switchDisplay(page, state, displayName);
      expect(await findViolations(page), displayName).toEqual([]);
    }
  });
}
