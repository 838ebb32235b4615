import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {act, screen, userEvent} from '@testing-library/react-native';
import {Platform} from 'react-native';

/** Opens the date or time field with this label, picks `date`, and gives the picker's props. */
export async function pickInField(name, date) {
  const isSheet = Platform.OS === 'ios';
  await userEvent.press(screen.getByRole('button', {name}));
  const picker = isSheet
    ? screen.UNSAFE_getByType(DateTimePicker).props
    : DateTimePickerAndroid.open.mock.lastCall[0];
  await act(async () => picker.onValueChange({}, date));
  if (isSheet)
    await userEvent.press(screen.getByRole('button', {name: 'Done'}));
  return picker;
}
