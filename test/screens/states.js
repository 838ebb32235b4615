import clientStates from './clientStates.js';
import guestStates from './guestStates.js';
import proStates from './proStates.js';

/**
 * Every screen state that is checked and captured.
 *
 * - `user`: a key of the users from demoData.js, or null for a guest.
 * - `path`: the address under /app, with `:name` parameters from demoData.js.
 * - `steps`: `{[role]: name}` presses a control. With `value` or `codeSentTo`
 *   (an email address) it types into it.
 * - `network`: 'pending' or 'failing' applies to API requests; 'offline'
 *   disconnects after the screen has loaded.
 */
export const SCREEN_STATES = [guestStates, proStates, clientStates].flatMap(
  ({prefix, defaultUser, states}) =>
    Object.entries(states).map(([name, state]) => ({
      name: `${prefix}-${name}`,
      user: defaultUser,
      steps: [],
      ...state,
    })),
);

export const isPathOnly = ({steps, network}) => steps.length === 0 && !network;

export const resolvePath = (path, pathParams) =>
  path.replace(/:(\w+)/g, (match, name) => pathParams[name]);
