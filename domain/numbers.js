const KG_PER_POUND = 0.45359237;

// "1,500" is fifteen hundred to some and one and a half to others.
const AMBIGUOUS = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

const tidy = (text) =>
  text.normalize('NFKC').replace(/\s/g, '').replace('−', '-');

export const roundTo = (value, places) =>
  Math.round(value * 10 ** places) / 10 ** places;

const ROUND_INCREMENT = 0.25;

/** A value converted from another unit, such as 4.41 lb, steps to the next multiple of `step`. */
export function addStep(value, step) {
  const stepCount = roundTo(value / step, 6);
  const isRound = Number.isInteger(value / ROUND_INCREMENT);
  return roundTo(
    isRound ? value + step : (Math.floor(stepCount) + 1) * step,
    2,
  );
}

/** Why typed text can't be read as a number, or null if it can (or is empty). */
export function decimalProblem(text) {
  const typed = tidy(text);
  if (AMBIGUOUS.test(typed)) {
    const whole = typed.replace(/[.,]/, '');
    return `Type ${whole}, or use at most two decimals.`;
  }
  return typed === '' || DECIMAL.test(typed) ? null : 'Enter a number.';
}

/** Reads a point or a comma as the decimal sign. Empty is null; a problem is NaN. */
export function parseDecimal(text) {
  if (decimalProblem(text)) return NaN;
  const typed = tidy(text);
  return typed === '' ? null : Number(typed.replace(',', '.'));
}

// Kilograms keep two more places than are shown, so pounds read back as typed.
export const toKg = (load, units) =>
  load == null || units === 'kg' ? load : roundTo(load * KG_PER_POUND, 4);

export const fromKg = (kg, units) =>
  kg == null ? kg : roundTo(units === 'kg' ? kg : kg / KG_PER_POUND, 2);
