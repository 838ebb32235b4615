import {formatDate} from '../../../domain/dateText.js';
import {numberText} from '../../../domain/doseText.js';
import {isTargetMet} from '../../../domain/measures/criteria.js';
import {appendUnit} from '../../../domain/measures/units.js';
import {
  filterMeasured,
  summariseExercise,
} from '../../../domain/progress/metrics.js';
import {COLOURS, PAGE} from '../../pdf/document.js';
import {NO_VALUE, putLine} from './text.js';

const ROW_HEIGHT = 17;
const COLUMNS = [
  {x: PAGE.left, width: 168},
  {x: PAGE.left + 176, width: 86},
  {x: PAGE.right - 243, width: 77, align: 'right'},
  {x: PAGE.right - 162, width: 77, align: 'right'},
  {x: PAGE.right - 81, width: 81, align: 'right'},
];
const METRIC_NAMES = {
  loadKg: 'Heaviest set',
  volumeKg: 'Volume',
  reps: 'Total reps',
  seconds: 'Total time',
  metres: 'Total distance',
};

function drawRow(pdf, cells, style) {
  const {y} = pdf;
  cells.forEach((cell, index) =>
    putLine(pdf, cell, {...COLUMNS[index], y: y + 3, size: 9, ...style}),
  );
  pdf.y = y + ROW_HEIGHT;
}

/** Draws as many `rows` as fit in `maxHeight`, and then the number omitted. */
function drawTable(pdf, {headers, rows, maxHeight}) {
  if (rows.length === 0) return;
  const capacity = Math.floor(maxHeight / ROW_HEIGHT) - 1;
  const shownRows = rows.length > capacity ? rows.slice(0, capacity - 1) : rows;
  const omittedCount = rows.length - shownRows.length;

  drawRow(pdf, headers, {bold: true});
  pdf.rule(pdf.y, COLOURS.muted, 0.5);
  for (const row of shownRows) {
    drawRow(pdf, row);
    pdf.rule(pdf.y, COLOURS.line, 0.5);
  }
  if (omittedCount > 0) {
    drawRow(pdf, [`And ${omittedCount} more in the app`], {
      colour: COLOURS.muted,
    });
  }
  pdf.y += 10;
}

function toMeasureRow(measure) {
  const {name, unit, target, values} = measure;
  const formatValue = (value) => appendUnit(numberText(value), unit);
  const targetSuffix = isTargetMet(measure) ? ' (met)' : '';
  return [
    name,
    formatDate(values.at(-1).date, 'D MMM YYYY'),
    formatValue(values[0].value),
    formatValue(values.at(-1).value),
    target === null ? NO_VALUE : formatValue(target) + targetSuffix,
  ];
}

/** The measures recorded in the period. It leaves half of the free height for any exercises. */
export function drawMeasureTable(pdf, measures, {from, exercises}) {
  const freeHeight = PAGE.bottom - pdf.y;
  drawTable(pdf, {
    headers: ['Measure', 'Last recorded', 'First', 'Latest', 'Target'],
    rows: measures
      .map((measure) => ({
        ...measure,
        values: measure.values.filter(({date}) => date >= from),
      }))
      .filter(({values}) => values.length > 0)
      .map(toMeasureRow),
    maxHeight: exercises.length > 0 ? freeHeight / 2 : freeHeight,
  });
}

function toExerciseRow({
  exercise,
  metric,
  first,
  latest,
  highest,
  formatValue,
}) {
  return [
    exercise.name,
    METRIC_NAMES[metric],
    formatValue(first),
    formatValue(latest),
    formatValue(highest),
  ];
}

export function drawExerciseTable(pdf, exercises, units) {
  drawTable(pdf, {
    headers: ['Exercise', 'Per workout', 'First', 'Latest', 'Highest'],
    rows: filterMeasured(exercises).map((exercise) =>
      toExerciseRow(summariseExercise(exercise, {units})),
    ),
    maxHeight: PAGE.bottom - pdf.y,
  });
}
