import clamp from 'lodash/clamp.js';
import {sizes} from '../../../../assets/styles/index.js';

/** The window width from which the library stands beside the grid. */
export const ROOMY = 1200;
export const LIBRARY_WIDTH = 280;
export const NAME_WIDTH = 236;

const NARROWEST_WEEK = 112;
const MOST_WEEKS = 8;

export function weeksThatFit(windowWidth) {
  const taken =
    sizes.rail +
    2 * sizes.wideMargin +
    NAME_WIDTH +
    (windowWidth >= ROOMY ? LIBRARY_WIDTH : 0);
  return clamp(
    Math.floor((windowWidth - taken) / NARROWEST_WEEK),
    2,
    MOST_WEEKS,
  );
}
