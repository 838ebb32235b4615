import ankle from './ankle.js';
import back from './back.js';
import balance from './balance.js';
import core from './core.js';
import hip from './hip.js';
import kneeMobility from './kneeMobility.js';
import legStrength from './legStrength.js';
import shoulder from './shoulder.js';
import upperBody from './upperBody.js';

/** A `key` is stored with each copy and names its drawing, so it never changes. */
export const starterExercises = [
  ...kneeMobility,
  ...legStrength,
  ...hip,
  ...back,
  ...core,
  ...shoulder,
  ...upperBody,
  ...ankle,
  ...balance,
];
