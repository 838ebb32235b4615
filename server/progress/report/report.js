import sumBy from 'lodash/sumBy.js';
import {formatDate} from '../../../domain/dateText.js';
import {selectPeriod} from '../../../domain/progress/period.js';
import {getAdherence} from '../../../domain/schedule.js';
import {listMeasures} from '../../measures/queries.js';
import {COLOURS, PAGE, Pdf} from '../../pdf/document.js';
import {joinParts} from '../../pdf/text.js';
import {readProgress} from '../queries.js';
import {drawChart} from './chart.js';
import {drawExerciseTable, drawMeasureTable} from './tables.js';
import {NO_VALUE, putLine} from './text.js';

const STAGE_NAMES = {
  rehab: 'Rehab',
  return_to_activity: 'Return to activity',
  performance: 'Performance',
};
const TILE = {height: 48, gap: 8, padding: 10};

const formatPercent = (value) => (value === null ? NO_VALUE : `${value}%`);

function drawProfile(pdf, {stage, goals, conditionTags}) {
  const lines = {
    Stage: STAGE_NAMES[stage],
    Conditions: conditionTags.map(({title}) => title).join('; '),
    Goals: goals,
  };
  for (const [label, text] of Object.entries(lines)) {
    if (!text) continue;
    const {y} = pdf;
    putLine(pdf, label, {y, colour: COLOURS.muted});
    putLine(pdf, text, {x: PAGE.left + 64, y});
    pdf.y = y + 15;
  }
  pdf.y += 6;
}

function drawTiles(pdf, {weeks, logs}) {
  const dueCount = sumBy(weeks, 'dueCount');
  const doneCount = sumBy(weeks, 'doneCount');
  const formatChange = (score) =>
    logs.length > 0 ? `${logs[0][score]} → ${logs.at(-1)[score]}` : NO_VALUE;
  const tiles = [
    [
      formatPercent(getAdherence({dueCount, doneCount})),
      `Adherence, ${doneCount} of ${dueCount}`,
    ],
    [logs.length, 'Workouts logged'],
    [formatChange('pain'), 'Pain, first to latest'],
    [formatChange('effort'), 'Effort, first to latest'],
  ];

  const top = pdf.y;
  const width = (PAGE.width + TILE.gap) / tiles.length - TILE.gap;
  tiles.forEach(([value, label], index) => {
    const left = PAGE.left + index * (width + TILE.gap);
    const box = {x: left + TILE.padding, width: width - TILE.padding};
    pdf.roundedRect(left, top, width, TILE.height, 6).fill(COLOURS.canvas);
    putLine(pdf, value, {...box, y: top + 7, size: 17, bold: true});
    putLine(pdf, label, {...box, y: top + 30, size: 9, colour: COLOURS.muted});
  });
  pdf.y = top + TILE.height + 14;
}

function drawCharts(pdf, progress) {
  const {from, to, versionChanges, stageChanges} = progress;
  const markers = [
    ...versionChanges.map(({date, version}) => ({
      date,
      label: `v${version}`,
      isMajor: false,
    })),
    ...stageChanges.map(({date, stage}) => ({
      date,
      label: STAGE_NAMES[stage],
      isMajor: true,
    })),
  ];
  const timeline = {from, to, markers};

  drawChart(pdf, {
    ...timeline,
    title: 'Adherence per week',
    series: [{key: 'adherence', colour: COLOURS.good}],
    points: progress.weeks,
    max: 100,
    formatValue: formatPercent,
    emptyText: 'No workouts were due in this period.',
  });
  drawChart(pdf, {
    ...timeline,
    title: 'Pain and effort',
    series: [
      {key: 'pain', label: 'Pain', colour: COLOURS.bad},
      {key: 'effort', label: 'Effort', colour: COLOURS.primary, dashed: true},
    ],
    points: progress.logs,
    max: 10,
    formatValue: (score) => `${score}/10`,
    emptyText: 'No workouts were logged in this period.',
  });
}

/** The bytes of a one-page PDF of a client's last `weekCount` weeks, in the units of `pro`. */
export async function createReport(services, pro, client, weekCount) {
  const [response, measures, profile] = await Promise.all([
    readProgress(services, client, weekCount),
    listMeasures(services, client.id),
    services.db
      .selectFrom('clients')
      .select(['stage', 'goals', 'conditionTags'])
      .where('id', '=', client.id)
      .executeTakeFirstOrThrow(),
  ]);
  const progress = selectPeriod(response, weekCount);
  const pdf = new Pdf({
    title: 'Progress report',
    subtitle: [
      client.name,
      `${formatDate(progress.from)} to ${formatDate(progress.to)}`,
    ],
    footer: joinParts(`Printed ${formatDate(progress.to)}`, pro.name),
  });

  drawProfile(pdf, profile);
  drawTiles(pdf, progress);
  drawCharts(pdf, progress);
  drawMeasureTable(pdf, measures, progress);
  drawExerciseTable(pdf, progress.exercises, pro.units);
  return pdf.finish();
}
