import {getDateTicks} from '../../../domain/charts/axes.js';
import {layOutMarkerRows} from '../../../domain/charts/markers.js';
import {
  getLineVertices,
  listValues,
  positionPoints,
} from '../../../domain/charts/points.js';
import {daysBetween} from '../../../domain/dates.js';
import {formatDate} from '../../../domain/dateText.js';
import {COLOURS, PAGE} from '../../pdf/document.js';
import {putLine} from './text.js';

const PLOT = {left: PAGE.left + 34, width: PAGE.width - 38};
const CHART_HEIGHT = 120;
const MARKER_ROW_HEIGHT = 11;
const MARKER_LINE = {colour: COLOURS.muted, width: 0.3};
const LABEL = {size: 8, colour: COLOURS.muted};
const DATE_LABEL_WIDTH = 56;
const LEGEND_ITEM_WIDTH = 48;

/** Joins `positions`, each `[x, y]`. A null position breaks the line. */
function drawPolyline(pdf, positions, {colour, dashed, width = 1.5}) {
  pdf.save().lineWidth(width).lineJoin('round').strokeColor(colour);
  if (dashed) pdf.dash(3, {space: 2});
  positions.forEach((position, index) => {
    if (position === null) return;
    if (positions[index - 1]) pdf.lineTo(...position);
    else pdf.moveTo(...position);
  });
  pdf.stroke().restore();
}

function drawLegend(pdf, series, y) {
  series.forEach((line, index) => {
    const x = PAGE.right - (series.length - index) * LEGEND_ITEM_WIDTH + 8;
    drawPolyline(
      pdf,
      [
        [x, y + 5],
        [x + 13, y + 5],
      ],
      line,
    );
    putLine(pdf, line.label, {...LABEL, x: x + 17, y});
  });
}

function drawAxes(pdf, {from, to, max, formatValue}, {getDateX, getY}) {
  for (const tick of [0, max / 2, max]) {
    const y = getY(tick);
    drawPolyline(
      pdf,
      [
        [PLOT.left, y],
        [PAGE.right, y],
      ],
      {colour: COLOURS.line, width: 0.5},
    );
    putLine(pdf, formatValue(tick), {
      ...LABEL,
      y: y - 5,
      width: 28,
      align: 'right',
    });
  }
  const maxTickCount = Math.floor(PLOT.width / DATE_LABEL_WIDTH);
  const {unit, dates} = getDateTicks(from, to, maxTickCount);
  for (const date of dates) {
    putLine(pdf, formatDate(date, unit === 'month' ? 'MMM YYYY' : 'D MMM'), {
      ...LABEL,
      x: getDateX(date) - DATE_LABEL_WIDTH / 2,
      y: getY(0) + 5,
      width: DATE_LABEL_WIDTH,
      align: 'center',
    });
  }
}

function drawMarkers(pdf, markerRows, {top, bottom}) {
  const lineTop = top - 3;
  markerRows.toReversed().forEach((markers, rowIndex) => {
    for (const {x, label, labelBox, isMajor} of markers) {
      const lineBottom = labelBox || isMajor ? bottom : top;
      const positions = [lineTop, lineBottom].map((y) => [PLOT.left + x, y]);
      drawPolyline(pdf, positions, {...MARKER_LINE, dashed: !isMajor});
      if (labelBox === null) continue;
      putLine(pdf, label, {
        ...LABEL,
        x: PLOT.left + labelBox.left,
        y: lineTop - (rowIndex + 1) * MARKER_ROW_HEIGHT,
        width: labelBox.width,
        align: 'center',
      });
    }
  });
}

function drawSeries(pdf, line, {points, vertices, isAveraged}, {getX, getY}) {
  const toPosition = (point) =>
    point[line.key] === null
      ? null
      : [getX(point.dayOffset), getY(point[line.key])];

  pdf.save().fillOpacity(isAveraged ? 0.25 : 1);
  for (const [x, y] of points.map(toPosition).filter(Boolean)) {
    pdf.circle(x, y, isAveraged ? 1 : 2).fill(line.colour);
  }
  pdf.restore();
  drawPolyline(pdf, vertices.map(toPosition), line);
}

/** Draws a line chart from 0 to `chart.max` at `pdf.y`, and moves `pdf.y` below it. */
export function drawChart(pdf, chart) {
  const {title, series, from, to, max} = chart;
  const keys = series.map(({key}) => key);
  const points = positionPoints(chart.points, from, to);
  const dayCount = daysBetween(from, to);
  const {vertices, isAveraged} = getLineVertices(points, keys, {
    dayCount,
    width: PLOT.width,
  });
  const titleY = pdf.y;
  putLine(pdf, isAveraged ? `${title} (averaged)` : title, {
    size: 12,
    bold: true,
  });

  if (listValues(points, keys).length === 0) {
    putLine(pdf, chart.emptyText, {y: titleY + 18, colour: COLOURS.muted});
    pdf.y = titleY + 46;
    return;
  }

  const getX = (dayOffset) => PLOT.left + (dayOffset / dayCount) * PLOT.width;
  const getDateX = (date) => getX(daysBetween(from, date));
  const markerRows = layOutMarkerRows(chart.markers, {
    width: PLOT.width,
    getX: (date) => getDateX(date) - PLOT.left,
    measureLabel: (label) => pdf.widthOf(label, LABEL) + 4,
  });
  const top = titleY + 23 + markerRows.length * MARKER_ROW_HEIGHT;
  const bottom = titleY + CHART_HEIGHT;
  const getY = (value) => bottom - (value / max) * (bottom - top);
  const scales = {getX, getDateX, getY};

  if (series.length > 1) drawLegend(pdf, series, titleY + 3);
  drawAxes(pdf, chart, scales);
  drawMarkers(pdf, markerRows, {top, bottom});
  for (const line of series) {
    drawSeries(pdf, line, {points, vertices, isAveraged}, scales);
  }
  pdf.y = bottom + 26;
}
