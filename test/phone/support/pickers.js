import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {Picker} from '@react-native-picker/picker';
import {act, screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {findButton, findField, getTopLayer, pressButton} from './steps.js';

/** Opens the date or time field with this label, picks `date`, and gives the picker's props. */
export async function pickInField(name, date) {
  const isSheet = Platform.OS === 'ios';
  await pressButton(name);
  if (isSheet) await findButton('Done');
  const picker = isSheet
    ? screen.UNSAFE_getByType(DateTimePicker).props
    : DateTimePickerAndroid.open.mock.lastCall[0];
  await act(async () => picker.onValueChange({}, date));
  if (isSheet) await pressButton('Done');
  return picker;
}

/** Selects `optionLabel` in the SelectField with the label `fieldLabel`. */
export async function selectOption(fieldLabel, optionLabel) {
  const isSheet = Platform.OS === 'ios';
  await (isSheet ? pressButton(fieldLabel) : findField(fieldLabel));
  const {props} = await waitFor(() => getTopLayer().UNSAFE_getByType(Picker));
  const options = props.children.map((item) => item.props);
  const index = options.findIndex(({label}) => label === optionLabel);
  await act(async () => props.onValueChange(options[index].value, index));
  if (isSheet) await pressButton('Done');
}
