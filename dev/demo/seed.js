// Each file in stories/ says what happened when. They are then played in order
// through the API, with the server's clock set to each moment.
import {readdir} from 'node:fs/promises';
import sortBy from 'lodash/sortBy.js';
import moment from 'moment-timezone';
import {
  addDays,
  addTime,
  dateIn,
  earliestOf,
  instantAt,
  latestOf,
  MINUTE,
} from '../../domain/dates.js';

const STORIES = new URL('stories/', import.meta.url);

export async function seedDemo(app, tz = moment.tz.guess()) {
  const {clock, db} = app.services;
  const initialOffsetMs = clock.offsetMs;
  const now = clock.now();
  const today = dateIn(now, tz);
  const moments = [];

  const demo = {
    app,
    tz,
    today,
    /** By their key in cast.js, signed in, from the day they joined. */
    people: {},
    /** Each client's latest programme, by the same key. */
    programmes: {},
    at(daysAgo, time, happen) {
      moments.push({
        instant: instantAt(addDays(today, -daysAgo), time, tz),
        happen,
      });
    },
  };
  for (const file of await readdir(STORIES))
    (await import(new URL(file, STORIES))).default(demo);

  // Today's moments have all happened, however early it is.
  const latest = latestOf(
    addTime(now, -5 * MINUTE),
    instantAt(today, '00:00', tz),
  );
  for (const {instant, happen} of sortBy(moments, 'instant')) {
    clock.moveTo(earliestOf(instant, latest));
    await happen();
  }
  clock.offsetMs = initialOffsetMs;
  await db.deleteFrom('sessions').execute();
  await db.deleteFrom('notifications').execute();
}
