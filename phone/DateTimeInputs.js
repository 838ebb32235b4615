import {mdiCalendarBlankOutline, mdiClockOutline, mdiClose} from '@mdi/js';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Platform, StyleSheet, View} from 'react-native';
import {earliestOf, latestOf} from '../domain/dates.js';
import {space, useColors} from '../src/assets/styles/index.js';
import {
  Button,
  Icon,
  IconButton,
  Sheet,
  Text,
  Touchable,
} from '../src/components/index.js';
import {useDevice, useFormat, useToday} from '../src/hooks/index.js';

const USUAL_TIME = '08:00';

/** iOS has no picker dialog of its own. Nothing is chosen until Done. */
function PickerSheet({title, picker, onChoose, onClose}) {
  const {t} = useTranslation();
  const colors = useColors();
  const [shown, setShown] = useState(picker.value);

  function finish() {
    onClose();
    onChoose(shown);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button title={t('device.picker.done')} onPress={finish} />}
    >
      <DateTimePicker
        {...picker}
        display={picker.mode === 'date' ? 'inline' : 'spinner'}
        accentColor={colors.accent}
        value={shown}
        onValueChange={(event, date) => setShown(date)}
        style={styles.picker}
      />
    </Sheet>
  );
}

function PickerInput({
  picker,
  text,
  icon,
  onChoose,
  onChange,
  label,
  placeholder,
  clearable,
  disabled,
  style,
}) {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const shown = text || placeholder || t(`device.picker.${picker.mode}`);
  const canClear = Boolean(clearable && text && !disabled);

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setOpen(true);
    DateTimePickerAndroid.open({
      ...picker,
      onValueChange: (event, date) => onChoose(date),
    });
  }

  return (
    <View style={styles.row}>
      <Touchable
        label={label}
        aria-valuetext={shown}
        disabled={disabled}
        onPress={open}
        style={styles.row}
      >
        <Text style={style}>
          <Text tone={text ? 'ink' : 'muted'}>{shown}</Text>
        </Text>
        {!canClear && (
          <Icon path={icon} size={20} tone="muted" style={styles.icon} />
        )}
      </Touchable>
      {canClear && (
        <IconButton
          icon={mdiClose}
          size={20}
          tone="muted"
          label={t('device.picker.clear', {label})}
          onPress={() => onChange(null)}
        />
      )}
      {isOpen && (
        <PickerSheet
          title={label}
          picker={picker}
          onChoose={onChoose}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}

// The calendar works in the phone's zone, so days go in and come out in that one.
export function DateInput({value, min, max, ...props}) {
  const format = useFormat();
  const today = useToday();
  const start = earliestOf(latestOf(value || today, min), max);
  return (
    <PickerInput
      {...props}
      icon={mdiCalendarBlankOutline}
      text={value && format.date(value)}
      picker={{
        mode: 'date',
        value: moment(start).hour(12).toDate(),
        ...(min && {minimumDate: moment(min).toDate()}),
        ...(max && {
          maximumDate: moment(latestOf(min, max)).endOf('day').toDate(),
        }),
      }}
      onChoose={(date) => props.onChange(moment(date).format('YYYY-MM-DD'))}
    />
  );
}

// In UTC, where no clock change makes a time of day impossible.
export function TimeInput({value, ...props}) {
  const format = useFormat();
  const {locale} = useDevice();
  return (
    <PickerInput
      {...props}
      icon={mdiClockOutline}
      text={value && format.time(value)}
      picker={{
        mode: 'time',
        timeZoneName: 'UTC',
        is24Hour: locale.uses24HourClock,
        value: moment.utc(value || USUAL_TIME, 'HH:mm').toDate(),
      }}
      onChoose={(date) => props.onChange(moment.utc(date).format('HH:mm'))}
    />
  );
}

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row', alignItems: 'center'},
  icon: {marginRight: space.md},
  picker: {alignSelf: 'center'},
});
