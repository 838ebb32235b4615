import upperFirst from 'lodash/upperFirst.js';
import {Platform} from 'react-native';
import {
  getLocales,
  getTimeZone,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';

export function namePhone() {
  if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone';
  const {Brand, Model} = Platform.constants;
  return `${upperFirst(Brand)} ${Model}`;
}

export const readLocale = () => ({
  languageTag: getLocales()[0].languageTag,
  timeZone: getTimeZone,
  uses24HourClock: uses24HourClock(),
  usesMetric: usesMetricSystem(),
});
