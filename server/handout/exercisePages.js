import {setImmediate as letOthersRun} from 'node:timers/promises';
import chunk from 'lodash/chunk.js';
import sumBy from 'lodash/sumBy.js';
import {COLOURS, PAGE} from '../pdf/document.js';
import {doseText, scheduleText, weeksText} from './words.js';

const PICTURE = {width: 224, tallest: 168};
const GAP = 12;
const CELL = {padding: 7, gap: 3};
const DOSE = {size: 14, bold: true};
// An exercise that needs more than this runs over the page rather than leave a gap.
const KEPT_TOGETHER = 440;

// Each of these gives a block: its height, and a function that draws it.

function paragraph(pdf, text, style, gap = 4) {
  return {
    height: pdf.heightOf(text, style) + gap,
    draw() {
      pdf.put(text, style);
      pdf.y += gap;
    },
  };
}

function howTo(pdf, {picture, instructions, equipment, mediaType}) {
  const x = picture ? PAGE.left + PICTURE.width + GAP : PAGE.left;
  const aside = {x, colour: COLOURS.muted};
  const texts = [
    instructions && paragraph(pdf, instructions, {x}),
    equipment.length > 0 &&
      paragraph(pdf, `You need: ${equipment.join(', ')}`, aside),
    mediaType === 'video' &&
      paragraph(pdf, 'Watch the video in the Stepwell app.', aside),
  ].filter(Boolean);
  const pictureHeight = picture
    ? Math.min(
        PICTURE.tallest,
        (PICTURE.width * picture.height) / picture.width,
      )
    : 0;

  return {
    height: Math.max(pictureHeight, sumBy(texts, 'height')) + 6,
    draw() {
      pdf.makeRoom(pictureHeight);
      const {y: top, page} = pdf;
      if (picture) {
        const frame = [PAGE.left, top, PICTURE.width, pictureHeight];
        pdf
          .save()
          .roundedRect(...frame, 6)
          .clip()
          .rect(...frame)
          .fill(COLOURS.tint);
        pdf
          .image(picture, PAGE.left, top, {
            fit: frame.slice(2),
            align: 'center',
          })
          .restore();
        pdf.y = top;
      }
      texts.forEach((text) => text.draw());
      pdf.y = Math.max(pdf.y, pdf.page === page ? top + pictureHeight : 0) + 6;
    },
  };
}

function doseRow(pdf, cells, pitch) {
  const width = pitch - CELL.gap - 2 * CELL.padding;
  const parts = cells.map(({weeks, dose}, column) => {
    const x = PAGE.left + column * pitch + CELL.padding;
    return [
      weeks && paragraph(pdf, weeks, {x, width, size: 13}, -2),
      paragraph(pdf, dose, {x, width, ...DOSE}, 0),
    ].filter(Boolean);
  });
  const height =
    Math.max(...parts.map((texts) => sumBy(texts, 'height'))) + CELL.padding;
  return {
    height: height + CELL.gap,
    draw() {
      pdf.makeRoom(height);
      const top = pdf.y;
      parts.forEach((texts, column) => {
        pdf
          .roundedRect(
            PAGE.left + column * pitch,
            top,
            pitch - CELL.gap,
            height,
            4,
          )
          .fill(COLOURS.canvas);
        pdf.y = top + 5;
        texts.forEach((text) => text.draw());
      });
      pdf.y = top + height + CELL.gap;
    },
  };
}

/** As many doses to a row as fit side by side. */
function doseRows(pdf, doses, units) {
  const cells = doses.map(({weeks, dose}) => ({
    weeks: doses.length > 1 && weeksText(weeks),
    dose: doseText(dose, units),
  }));
  const widest = Math.max(...cells.map(({dose}) => pdf.widthOf(dose, DOSE)));
  const room = PAGE.width + CELL.gap;
  const fitting = Math.max(
    1,
    Math.floor(room / (widest + 2 * (CELL.padding + CELL.gap))),
  );
  const columns = Math.ceil(cells.length / Math.ceil(cells.length / fitting));
  return chunk(cells, columns).map((row) => doseRow(pdf, row, room / columns));
}

function itemBlocks(pdf, item, {exercise, units, explainedOn}) {
  return [
    paragraph(pdf, `${item.number}. ${item.name}`, {size: 18, bold: true}),
    item.notes &&
      paragraph(
        pdf,
        `Note: ${item.notes}`,
        {bold: true, colour: COLOURS.dark},
        6,
      ),
    explainedOn
      ? paragraph(pdf, `See page ${explainedOn} for how to do it.`, {
          colour: COLOURS.muted,
        })
      : howTo(pdf, exercise),
    ...doseRows(pdf, item.doses, units),
  ].filter(Boolean);
}

/** `exercises` are by id, each with its `picture` opened in this PDF. */
export async function drawWorkouts(pdf, workouts, {exercises, units}) {
  const pagesById = new Map();
  for (const workout of workouts) {
    const heading = [
      paragraph(
        pdf,
        workout.name,
        {size: 22, bold: true, colour: COLOURS.primary},
        0,
      ),
      paragraph(pdf, scheduleText(workout), {size: 15}, GAP),
    ];
    for (const [index, item] of workout.items.entries()) {
      const explainedOn = pagesById.get(item.exerciseId);
      const exercise = exercises.get(item.exerciseId);
      const blocks = [
        ...(index === 0 ? heading : []),
        ...itemBlocks(
          pdf,
          {...item, number: index + 1},
          {exercise, units, explainedOn},
        ),
      ];
      pdf.makeRoom(Math.min(sumBy(blocks, 'height'), KEPT_TOGETHER));
      if (!explainedOn && exercise.instructions)
        pagesById.set(item.exerciseId, pdf.bufferedPageRange().count);
      blocks.forEach((block) => block.draw());
      pdf.y += GAP + 6;
      await letOthersRun();
    }
  }
}
