// A progression is {field, by, every, upTo}: "+1 kg each week, up to 8 kg".
// It is never stored. It fills in an item's steps, and is read back from them.
// Its amounts are in the user's units, so that pounds rise in whole pounds.
import {itemInWeek, TARGET_FIELDS} from '../doses.js';
import {wholeNumber, z} from '../fields.js';
import {LIMITS} from '../limits.js';
import {fromKg, roundTo, toKg} from '../numbers.js';
import {TARGET_RANGES} from './schema.js';
import {changeWeeks, weeksFrom} from './weekly.js';

export const takesDecimals = (field) =>
  field === 'targetLoadKg' || field === 'targetMetres';

export const shownAmount = (field, stored, units) =>
  field === 'targetLoadKg' ? fromKg(stored, units) : stored;

export const storedAmount = (field, shown, units) =>
  field === 'targetLoadKg' ? toKg(shown, units) : shown;

/** A target's lowest and highest amounts in the user's units. */
export const shownRange = (field, units) =>
  TARGET_RANGES[field].map((end) => Math.floor(shownAmount(field, end, units)));

/** Where a progression of this field starts. */
export const startOf = (item, field, {week, units}) =>
  shownAmount(field, itemInWeek(item, week)[field], units) || 0;

export function progressionSchema(item, field, span) {
  const amount = (takesDecimals(field) ? z.number() : z.int()).max(
    shownRange(field, span.units)[1],
  );
  return z.object({
    field: z.literal(field),
    by: amount.min(0),
    every: wholeNumber(1, LIMITS.weeks),
    upTo: amount.min(startOf(item, field, span)).nullable(),
  });
}

function amountAfter(weeksOn, start, {field, by, every, upTo}, units) {
  const highest = Math.min(upTo ?? Infinity, shownRange(field, units)[1]);
  const risen = (start ?? 0) + by * Math.floor(weeksOn / every);
  const amount = roundTo(Math.min(risen, highest), 2);
  return amount > (start ?? 0) ? amount : start;
}

/** Raises one target from its amount in `week` until the programme's end. */
export function progress(item, progression, {week, weeks, units}) {
  const {field} = progression;
  const stored = itemInWeek(item, week)[field];
  const start = shownAmount(field, stored, units);
  return changeWeeks(item, (targets, other) => {
    if (other <= week) return targets;
    const weeksOn = Math.min(other, weeks) - week;
    const amount = amountAfter(weeksOn, start, progression, units);
    return {
      ...targets,
      [field]: amount === start ? stored : storedAmount(field, amount, units),
    };
  });
}

function progressionIn(amounts, field, units) {
  const [start] = amounts;
  const every = amounts.findIndex((amount) => amount !== start);
  const by = roundTo(amounts[every] - (start ?? 0), 2);
  const progression = {field, by, every, upTo: amounts.at(-1)};
  const fits = (amount, weeksOn) =>
    amount === amountAfter(weeksOn, start, progression, units);
  return field in TARGET_RANGES && amounts.every(fits) ? progression : null;
}

/**
 * The progressions that these weeks' doses follow: none for a steady dose, and
 * null for one that varies in some other way.
 */
function progressionsIn(doses, units) {
  const progressions = TARGET_FIELDS.flatMap((field) => {
    const amounts = doses.map((dose) => shownAmount(field, dose[field], units));
    const isSteady = amounts.every((amount) => Object.is(amount, amounts[0]));
    return isSteady ? [] : [progressionIn(amounts, field, units)];
  });
  return progressions.includes(null) ? null : progressions;
}

export const progressionsOf = (item, {week, weeks, units}) =>
  progressionsIn(
    weeksFrom(week, weeks).map((other) => itemInWeek(item, other)),
    units,
  );

/** The same for the spans of a changed dose, which may skip unchanged weeks. */
export function progressionsAcross(spans, units) {
  const doses = spans.flatMap(({from, to, after}) =>
    weeksFrom(from, to).map(() => after),
  );
  const skipsWeeks = doses.length <= spans.at(-1).to - spans[0].from;
  return skipsWeeks ? null : progressionsIn(doses, units);
}
