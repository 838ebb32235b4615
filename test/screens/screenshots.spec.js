// `npm run screenshots` writes screenshots/<display>/<state>.png.
import {test} from './fixtures.js';
import {DISPLAYS, switchDisplay} from './pageState.js';
import {SCREEN_STATES} from './states.js';

for (const state of SCREEN_STATES) {
  test(state.name, async ({openState}) => {
    const page = await openState(state);
    for (const displayName of Object.keys(DISPLAYS)) {
      await switchDisplay(page, state, displayName);
      await page.screenshot({
        path: `screenshots/${displayName}/${state.name}.png`,
      });
    }
  });
}
