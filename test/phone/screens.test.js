import {screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import routes from '../../src/navigation/routes/index.js';
import {SCREEN_STATES} from '../screens/states.js';
import {device, launchApp} from './support/app.js';
import {startBackend} from './support/backend.js';
import {
  findNativeViolations,
  getHostTree,
  listNodes,
} from './support/nativeRules.js';
import {network} from './support/network.js';
import {phone, WINDOWS} from './support/phone.js';
import {fillField, findField, pressControl} from './support/steps.js';

// The states whose wide layout has components of its own.
const TABLET_STATE_NAMES = [
  'pro-record-menu',
  'pro-editor-dose',
  'pro-library',
  'client-today',
];

const openedRoutes = new Set();
for (const route of routes) {
  const importScreen = route.screen;
  route.screen = () => {
    openedRoutes.add(route);
    return importScreen();
  };
}

let backend;
beforeAll(async () => {
  // flows.test.js runs with animations.
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  backend = await startBackend('demoBackend.js');
}, 180_000);
afterAll(() => backend.stop());

async function runStep({value, codeSentTo, ...target}) {
  const [[role, name]] = Object.entries(target);
  if (!value && !codeSentTo) return pressControl(role, name);
  await findField(name);
  const text =
    value ?? (await backend.runCommand('getEmailedCode', codeSentTo));
  return fillField(name, text);
}

/** Waits until the screen has its data, or its skeleton if requests are held. */
const waitUntilIdle = (state) =>
  waitFor(() => {
    expect(network.activeRequestCount).toBe(0);
    const allProps = listNodes(getHostTree()).map(({props}) => props);
    expect({
      hasHeading: allProps.some(({role}) => role === 'heading'),
      isBusy: allProps.some((props) => props.accessibilityState?.busy),
      hasSkeleton: allProps.some(
        (props) =>
          props.role === 'progressbar' && props['aria-label'] === 'Loading',
      ),
    }).toEqual({
      hasHeading: true,
      isBusy: false,
      hasSkeleton: state.network === 'pending',
    });
  });

async function openState(state) {
  const {now, ...launchOptions} = await backend.runCommand(
    'prepareState',
    state,
  );
  jest.spyOn(device.clock, 'now').mockReturnValue(now);
  network.fault = state.network;
  await launchApp(launchOptions);
  for (const step of state.steps) await runStep(step);
  await waitUntilIdle(state);
  if (state.network === 'offline') {
    phone.setOnline(false);
    await screen.findByText(/offline/i);
  }
}

test.each(SCREEN_STATES)('$name renders natively', async (state) => {
  await openState(state);
  expect(findNativeViolations()).toEqual([]);
});

test.each(TABLET_STATE_NAMES)(
  '%s renders natively on a tablet',
  async (name) => {
    phone.setWindow(WINDOWS.tablet);
    await openState(SCREEN_STATES.find((state) => state.name === name));
    expect(findNativeViolations()).toEqual([]);
  },
);

test('the states above opened every route', () => {
  const unopenedRoutes = routes.filter((route) => !openedRoutes.has(route));
  expect(unopenedRoutes.map(({name, who}) => `${name} (${who})`)).toEqual([]);
});
