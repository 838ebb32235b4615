import clamp from 'lodash/clamp.js';
import orderBy from 'lodash/orderBy.js';

const overlaps = (a, b) =>
  a.left < b.left + b.width && b.left < a.left + a.width;

/**
 * Gives each marker `{date, label, isMajor}` its `x` and a `labelBox` of
 * `{left, width}` within `width`. Where labels would overlap, major markers and
 * then later ones keep theirs; the others' `labelBox` is null.
 */
export function layOutMarkers(markers, {width, getX, measureLabel}) {
  const labelBoxes = [];
  return orderBy(markers, ['isMajor', 'date'])
    .reverse()
    .map((marker) => {
      const x = getX(marker.date);
      const labelWidth = Math.min(measureLabel(marker.label), width);
      const labelBox = {
        left: clamp(x - labelWidth / 2, 0, width - labelWidth),
        width: labelWidth,
      };
      if (labelBoxes.some((other) => overlaps(labelBox, other))) {
        return {...marker, x, labelBox: null};
      }
      labelBoxes.push(labelBox);
      return {...marker, x, labelBox};
    });
}
