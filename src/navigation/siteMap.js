import {getPathFromState, getStateFromPath} from '@react-navigation/native';
import pick from 'lodash/pick.js';

/** The stack's first screen, which holds the tabs. */
export const TABS = 'Tabs';

const WELCOME = 'Welcome';
const TAB_ORDER = {
  guest: [],
  pro: ['Clients', 'Library', 'Rules', 'Messages', 'Settings'],
  client: ['Today', 'Programme', 'Progress', 'Messages', 'Settings'],
};

/** The params that are part of a route's address, and so say which record it shows. */
export const addressParams = (route, params) =>
  pick(params, route.path.match(/:\w+/g)?.map((name) => name.slice(1)) ?? []);

const addressesOf = (routes) =>
  Object.fromEntries(
    routes.map(({name, path, screens}) => [
      name,
      screens ? {path, screens} : path,
    ]),
  );

/** The screens that a guest, a pro or a client may see, and their addresses. */
export function createSiteMap(allRoutes, audience) {
  const routes = allRoutes.filter(({who}) => [who].flat().includes(audience));
  const named = (name) => routes.find((route) => route.name === name);
  const tabs = TAB_ORDER[audience].map(named).filter(Boolean);
  const details = routes.filter((route) => !tabs.includes(route));
  const first = audience === 'guest' ? WELCOME : TABS;
  const config = {
    path: 'app',
    screens: {[TABS]: {screens: addressesOf(tabs)}, ...addressesOf(details)},
  };

  const tabOf = (route) =>
    tabs.find(({name}) => [route.tab].flat().includes(name));

  /** What lies under a screen that was opened by its address, for Back to reach. */
  function under({name, params}) {
    if (name === first) return [];
    const route = named(name);
    const parent = details.find((other) => other.name === route.parent);
    if (parent) {
      const opened = {name: parent.name, params: addressParams(parent, params)};
      return [...under(opened), opened];
    }
    const tab = tabOf(route);
    return [{name: first, ...(tab && {state: {routes: [{name: tab.name}]}})}];
  }

  function stateAt(path) {
    const opened = getStateFromPath(path, config)?.routes.at(-1);
    if (!opened) return undefined;
    const stack = [...under(opened), opened];
    return {index: stack.length - 1, routes: stack};
  }

  return {
    tabs,
    details,
    config,
    named,
    tabOf,
    stateAt,
    pathOf: (state) => getPathFromState(state, config),
    first,
  };
}
