import clamp from 'lodash/clamp.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';

const overlaps = (a, b) =>
  a.left < b.left + b.width && b.left < a.left + a.width;

function layOutRow(markers, {width, getX, measureLabel}) {
  const labelBoxes = [];
  return sortBy(markers, 'date')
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

/**
 * Splits markers `{date, label, isMajor}` into up to two rows, major ones first.
 * Each marker gets its `x` and a `labelBox` of `{left, width}` within `plot.width`.
 * Of two labels that would overlap, the earlier one's `labelBox` is null.
 */
export const layOutMarkerRows = (markers, plot) =>
  partition(markers, 'isMajor')
    .filter((row) => row.length > 0)
    .map((row) => layOutRow(row, plot));
