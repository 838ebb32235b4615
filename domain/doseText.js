// Doses in words, for screens, speech and PDFs alike.
// `style` is {units: 'kg' | 'lb', locale}.
import memoize from 'lodash/memoize.js';
import {fromKg} from './numbers.js';

const numberFormat = memoize(
  (locale) =>
    new Intl.NumberFormat(locale, {
      maximumFractionDigits: 2,
      useGrouping: false,
    }),
);

export const numberText = (value, {locale = 'en-GB'} = {}) =>
  numberFormat(locale).format(value);

const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const loadText = (kg, {units = 'kg', locale} = {}) =>
  `${numberText(fromKg(kg, units), {locale})} ${units}`;

/** "45 s", "2 min 30 s"; or spelled out, "45 seconds". */
export function durationText(seconds, {spelled = false} = {}) {
  const minutes = seconds < 120 ? 0 : Math.floor(seconds / 60);
  const rest = seconds - minutes * 60;
  const parts = [];
  if (minutes)
    parts.push(spelled ? counted(minutes, 'minute') : `${minutes} min`);
  if (rest || !minutes)
    parts.push(spelled ? counted(rest, 'second') : `${rest} s`);
  return parts.join(' ');
}

export const isShownInKilometres = (metres) =>
  metres >= 1000 && metres % 10 === 0;

export const distanceText = (metres, style) =>
  isShownInKilometres(metres)
    ? `${numberText(metres / 1000, style)} km`
    : `${numberText(metres, style)} m`;

export const sideText = (side) => `${side} side`;

function describe(dose, style, {spelled}) {
  const [amount, ...otherAmounts] = [
    dose.targetReps != null && String(dose.targetReps),
    dose.targetMetres != null && distanceText(dose.targetMetres, style),
    dose.targetSeconds != null && durationText(dose.targetSeconds, {spelled}),
  ].filter(Boolean);
  const sets = counted(dose.sets, 'set');
  const setsOf = spelled ? `${sets} of` : `${dose.sets} ×`;
  return [
    amount ? `${setsOf} ${amount}` : sets,
    ...otherAmounts,
    dose.targetLoadKg != null && loadText(dose.targetLoadKg, style),
    dose.holdSeconds && `hold ${durationText(dose.holdSeconds, {spelled})}`,
    dose.resistance,
    dose.side && sideText(dose.side),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "3 × 10 · 8 kg · right side" */
export const shortDose = (dose, style) =>
  describe(dose, style, {spelled: false});

/** "3 sets of 10 · 8 kg · right side" */
export const plainDose = (dose, style) =>
  describe(dose, style, {spelled: true});

/** One set as done: "10 reps · 8 kg". */
export const setText = ({reps, seconds, metres, loadKg}, style) =>
  [
    reps != null && counted(reps, 'rep'),
    metres != null && distanceText(metres, style),
    seconds != null && durationText(seconds),
    loadKg != null && loadText(loadKg, style),
  ]
    .filter(Boolean)
    .join(' · ');
