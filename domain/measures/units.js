const UNIT_WITHOUT_SPACE = /^(°|%|\/.*|)$/;

/** Joins a formatted number and its `unit`: "120°", "7/10", "11.5 s". */
export const appendUnit = (numberText, unit) =>
  UNIT_WITHOUT_SPACE.test(unit) ? numberText + unit : `${numberText} ${unit}`;
