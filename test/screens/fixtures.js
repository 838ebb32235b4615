import {test as base} from '../support/browser.js';
import {DEMO_TIME, seedScreenData} from './demoData.js';
import {enterState} from './pageState.js';
import {resolvePath} from './states.js';

export const test = base.extend({
  screenData: [
    async ({sharedServer}, use) => use(await seedScreenData(sharedServer)),
    {scope: 'worker'},
  ],

  /** `openState(state)` returns a new page in one of SCREEN_STATES. */
  openState: async ({server, open, screenData}, use) => {
    server.clock.moveTo(DEMO_TIME);
    await use(async (state) => {
      const page = await open(screenData.users[state.user], 'about:blank');
      const url = resolvePath(state.path, screenData.pathParams);
      await enterState(page, server.inbox, state, url);
      return page;
    });
  },
});
