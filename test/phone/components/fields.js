import {screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';
import {createPhoneDevice} from '../../../phone/index.js';
import {
  Chip,
  NumberField,
  SelectField,
  TextField,
} from '../../../src/components/index.js';
import {selectOption} from '../support/pickers.js';
import {renderPart} from '../support/renderPart.js';

const STAGE_OPTIONS = [
  {value: 'rehab', label: 'Rehab'},
  {value: 'performance', label: 'Performance'},
];

const onChange = jest.fn();
const renderField = (field) => renderPart(createPhoneDevice(), field);

test.each([
  ['Performance', [['performance']]],
  ['Rehab', []],
])('selecting %s in a picker on Rehab reports %j', async (label, expected) => {
  await renderField(
    <SelectField
      label="Stage"
      value="rehab"
      options={STAGE_OPTIONS}
      onChange={onChange}
    />,
  );
  await selectOption('Stage', label);
  expect(onChange.mock.calls).toEqual(expected);
});

test('a decimal field has a decimal pad with a Done key', async () => {
  await renderField(<NumberField decimal label="Load" />);
  expect(screen.getByLabelText('Load').props).toMatchObject({
    inputMode: 'decimal',
    enterKeyHint: 'done',
  });
});

test('the Next key keeps the keyboard open', async () => {
  await renderField(<TextField label="Name" enterKeyHint="next" />);
  expect(screen.getByLabelText('Name')).toHaveProp('submitBehavior', 'submit');
});

test('a screen reader gets a selected chip’s state', async () => {
  await renderField(<Chip selected title="Active" />);
  expect(screen.getByRole('button', {name: 'Active'})).toBeSelected();
});

if (Platform.OS === 'ios') {
  test('VoiceOver announces a field’s error', async () => {
    await renderField(<TextField label="Name" error="Enter a name." />);
    await waitFor(() =>
      expect(
        AccessibilityInfo.announceForAccessibilityWithOptions,
      ).toHaveBeenCalledWith('Enter a name.', {queue: true}),
    );
  });
}
