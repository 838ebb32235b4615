import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

const LAYER_TYPES = ['Modal', 'RNSFullWindowOverlay'];

/** The queries of what a user can touch: the topmost modal, or else the screen. */
export function getTopLayer() {
  const layers = screen.UNSAFE_root.findAll(({type}) =>
    LAYER_TYPES.includes(type),
  );
  return within(layers.at(-1) ?? screen.UNSAFE_root);
}

/** Resolves to the first enabled control with this `role` and accessible `name`. */
export const findControl = (role, name) =>
  waitFor(() => getTopLayer().getAllByRole(role, {name, disabled: false})[0]);

export const findButton = (name) => findControl('button', name);

export const findField = (label) =>
  waitFor(() => getTopLayer().getByLabelText(label));

export async function pressControl(role, name) {
  fireEvent.press(await findControl(role, name));
}

export const pressButton = (name) => pressControl('button', name);

export const fillField = async (label, text) =>
  fireEvent.changeText(await findField(label), text);

export const pressHardwareBack = () =>
  act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
