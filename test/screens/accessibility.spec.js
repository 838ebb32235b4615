import AxeBuilder from '@axe-core/playwright';
import {expect} from '../support/browser.js';
import {test} from './fixtures.js';
import {switchDisplay} from './pageState.js';
import {SCREEN_STATES} from './states.js';

const WCAG_22_AA_TAGS = [
  'wcag2a',
  'wcag2aa',
  'wcag21a',
  'wcag21aa',
  'wcag22aa',
];

// Together these cover both layouts and both colour schemes.
const DISPLAY_NAMES = ['390', '1360-dark'];

async function findViolations(page) {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .withTags(WCAG_22_AA_TAGS)
    // The app has no frames, so axe needs no second page to merge results in.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(({html, failureSummary}) => `${id}: ${html}\n${failureSummary}`),
  );
}

for (const state of SCREEN_STATES) {
  test(`${state.name} has no WCAG 2.2 AA violation`, async ({openState}) => {
    const page = await openState(state);
    for (const displayName of DISPLAY_NAMES) {
      await switchDisplay(page, state, displayName);
      expect(await findViolations(page), displayName).toEqual([]);
    }
  });
}
