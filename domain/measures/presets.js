/** Freely usable clinical measures. `min` and `max` bound values and targets. */
export const MEASURE_PRESETS = {
  kneeFlexion: {unit: '°', direction: 'higher', min: 0, max: 180},
  kneeExtensionDeficit: {unit: '°', direction: 'lower', min: -30, max: 90},
  shoulderFlexion: {unit: '°', direction: 'higher', min: 0, max: 200},
  timedUpAndGo: {unit: 's', direction: 'lower', min: 0, max: 600},
  chairStand: {unit: 'reps', direction: 'higher', min: 0, max: 60},
  singleLegStand: {unit: 's', direction: 'higher', min: 0, max: 600},
  ownActivity: {unit: '/10', direction: 'higher', min: 0, max: 10},
};

export const CUSTOM_RANGE = {min: -100_000, max: 100_000};

/** `preset` is a key of MEASURE_PRESETS, or null for a custom measure. */
export function getValueRange(preset) {
  const {min, max} = MEASURE_PRESETS[preset] ?? CUSTOM_RANGE;
  return {min, max};
}
