import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {getDateTicks} from '../../../domain/charts/axes.js';
import {layOutMarkerRows} from '../../../domain/charts/markers.js';
import {getLineVertices} from '../../../domain/charts/points.js';
import {daysBetween} from '../../../domain/dates.js';
import {type} from '../../assets/styles/index.js';

/** Keeps the first and last dots inside the SVG. */
export const HORIZONTAL_INSET = 8;

const INITIAL_WIDTH = 220;
// Upper bounds for caption text at a font scale of 1.
const CHARACTER_WIDTH = 7;
const DATE_LABEL_WIDTH = 62;

/** Measures a plot through `onLayout`, and positions all that depends on its width. */
export function usePlotLayout({points, keys, markers, from, to}) {
  const {fontScale} = useWindowDimensions();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const dayCount = Math.max(daysBetween(from, to), 1);
  const dateLabelWidth = DATE_LABEL_WIDTH * fontScale;
  const getOffsetX = (dayOffset) =>
    HORIZONTAL_INSET + (dayOffset / dayCount) * (width - 2 * HORIZONTAL_INSET);
  const getDateX = (date) => getOffsetX(daysBetween(from, date));

  function onLayout({nativeEvent: {layout}}) {
    // A covered screen reports a width of 0.
    if (layout.width > 0) setWidth(layout.width);
  }

  return {
    ...getLineVertices(points, keys, {dayCount, width}),
    width,
    dayCount,
    dateLabelWidth,
    labelHeight: type.caption.lineHeight * fontScale,
    dateTicks: getDateTicks(
      from,
      to,
      Math.max(Math.floor(width / (dateLabelWidth + HORIZONTAL_INSET)), 1),
    ),
    markerRows: layOutMarkerRows(markers, {
      width,
      getX: getDateX,
      measureLabel: (label) => (label.length + 1) * CHARACTER_WIDTH * fontScale,
    }),
    getOffsetX,
    getDateX,
    onLayout,
  };
}
