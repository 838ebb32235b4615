import {setImmediate as letOthersRun} from 'node:timers/promises';
import range from 'lodash/range.js';
import sum from 'lodash/sum.js';
import {formatDate} from '../../domain/dateText.js';
import {COLOURS, PAGE} from '../pdf/document.js';

const DAY_WIDTH = 50;
const NAME = {x: PAGE.left + 8, width: PAGE.width - 7 * DAY_WIDTH - 12};
const HEAD_HEIGHT = 40;
const ROW_HEIGHT = 32;
const BOX = {size: 17, pitch: 21, perLine: 2};

const dayLeft = (day) => PAGE.right - (7 - day) * DAY_WIDTH;
const boxesSpan = (count) => count * BOX.pitch - (BOX.pitch - BOX.size);

function drawHead(pdf, {week, dates}) {
  const top = pdf.y;
  pdf
    .roundedRect(PAGE.left, top, PAGE.width, HEAD_HEIGHT, 4)
    .fill(COLOURS.tint);
  pdf.put(`Week ${week}`, {...NAME, y: top + 10, size: 16, bold: true});
  dates.forEach((date, day) => {
    const column = {x: dayLeft(day), width: DAY_WIDTH, align: 'center'};
    pdf.put(formatDate(date, 'ddd'), {...column, y: top + 4, bold: true});
    pdf.put(formatDate(date, 'D MMM'), {...column, y: top + 21, size: 12});
  });
  pdf.y = top + HEAD_HEIGHT;
}

function drawRow(pdf, {name, times, colour}, height) {
  const top = pdf.y;
  pdf.put(name, {...NAME, y: top + 7, colour});
  times.forEach((count, day) => {
    const left =
      dayLeft(day) + (DAY_WIDTH - boxesSpan(Math.min(count, BOX.perLine))) / 2;
    for (const box of range(count)) {
      const x = left + (box % BOX.perLine) * BOX.pitch;
      const y = top + 7.5 + Math.floor(box / BOX.perLine) * BOX.pitch;
      pdf
        .roundedRect(x, y, BOX.size, BOX.size, 3)
        .lineWidth(1.2)
        .stroke(COLOURS.ink);
    }
  });
  for (const day of range(7))
    pdf.moveTo(dayLeft(day), top).lineTo(dayLeft(day), top + height);
  pdf.y = top + height;
  pdf.rule();
}

function drawWeek(pdf, week) {
  const rows = [
    ...week.rows,
    {name: 'Pain, 0 to 10', times: [], colour: COLOURS.muted},
  ];
  const heights = rows.map(({name, times}) =>
    Math.max(
      ROW_HEIGHT,
      pdf.heightOf(name, NAME) + 12,
      boxesSpan(Math.ceil(Math.max(0, ...times) / BOX.perLine)) + 15,
    ),
  );
  const whole = HEAD_HEIGHT + sum(heights);
  const fitsOnAPage = whole < PAGE.bottom - PAGE.top - 100;
  pdf.makeRoom(fitsOnAPage ? whole : HEAD_HEIGHT + heights[0]);
  drawHead(pdf, week);
  rows.forEach((row, index) => {
    if (pdf.makeRoom(heights[index])) drawHead(pdf, week);
    drawRow(pdf, row, heights[index]);
  });
  pdf.y += 16;
}

export async function drawTickSheet(pdf, weeks) {
  if (weeks.length === 0) return;
  pdf.addPage();
  pdf.put('Tick sheet', {size: 22, bold: true, colour: COLOURS.primary});
  pdf.put('Tick each workout you do, and write in how much it hurt.', {
    size: 15,
  });
  pdf.y += 12;
  for (const week of weeks) {
    drawWeek(pdf, week);
    await letOthersRun();
  }
}
