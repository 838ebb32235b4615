import sumBy from 'lodash/sumBy.js';
import {dateIn} from '../../domain/dates.js';
import {formatDate} from '../../domain/dateText.js';
import {handoutOf} from '../../domain/programmes/handout.js';
import {lastDayOf} from '../../domain/schedule.js';
import {Refusal} from '../errors.js';
import {COLOURS, Pdf} from '../pdf/document.js';
import {joinParts} from '../pdf/text.js';
import {drawWorkouts} from './exercisePages.js';
import {drawTickSheet} from './tickSheet.js';

// Several hundred pages. The largest programme would make tens of thousands.
const MOST_DOSES = 5000;

function requirePrintable(workouts) {
  const items = workouts.flatMap((workout) => workout.items);
  if (sumBy(items, 'doses.length') > MOST_DOSES) {
    throw new Refusal(
      413,
      'too_large',
      `This programme is too long to print. A handout holds at most ${MOST_DOSES.toLocaleString('en-GB')} doses.`,
    );
  }
}

function cautionFor({isDraft, status, version, publishedVersion}) {
  if (isDraft) return 'This is a draft. It hasn’t been published.';
  const isCurrent = status === 'published' && version === publishedVersion;
  return isCurrent ? null : 'This programme has been replaced by a newer one.';
}

function drawIntroduction(pdf, {programme, careTeam}) {
  const caution = cautionFor(programme);
  if (caution) pdf.put(caution, {bold: true, colour: COLOURS.warning});
  pdf.put(
    'If an exercise causes sharp or rising pain, stop and tell your care team.',
  );
  for (const {name, clinicName, clinicPhone} of careTeam) {
    pdf.put(joinParts(name, clinicName, clinicPhone), {bold: true});
  }
  pdf.y += 16;
}

/** A programme in large type, with pictures, doses, instructions and a tick sheet. */
export async function renderHandout(facts, now) {
  const {client, programme, pauses, units} = facts;
  const today = dateIn(now, client.tz);
  const {workouts, tickWeeks} = handoutOf(programme, today, pauses);
  requirePrintable(workouts);
  const pdf = new Pdf({
    title: programme.title,
    subtitle: [
      client.name,
      `${formatDate(programme.startDate)} to ${formatDate(lastDayOf(programme))}`,
    ],
    footer: joinParts(
      `Version ${programme.version}`,
      `printed ${formatDate(today)}`,
      programme.title,
    ),
  });
  const exercises = new Map(
    facts.exercises.map(({picture, ...exercise}) => [
      exercise.id,
      {...exercise, picture: picture && pdf.openImage(picture)},
    ]),
  );
  drawIntroduction(pdf, facts);
  await drawWorkouts(pdf, workouts, {exercises, units});
  await drawTickSheet(pdf, tickWeeks);
  return pdf.finish();
}
