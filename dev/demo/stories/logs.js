import range from 'lodash/range.js';
import {addDays} from '../../../domain/dates.js';
import {workoutsOn} from '../../../domain/schedule.js';
import {asPrescribed} from '../../server/asPrescribed.js';
import {plansFrom} from '../plans.js';

const TIMES = ['07:30', '12:20', '17:45', '18:30'];
const WOBBLE = [0, 1, 0, 0, -1, 0, 0];
const COMMENTS = {
  4: 'A bit stiff at first, then it eased.',
  11: 'Felt easier than last week.',
  17: 'Tired today, but got through it.',
};
const SAMS_BAD_DAY = {effort: 9, pain: 8, comment: 'Sharp on the step-ups'};

export default function logs({app, today, people, programmes, at}) {
  plansFrom(today).forEach(
    (
      {who, start, weeks, pain: [firstPain, lastPain], skips, stops = 0},
      place,
    ) => {
      const days = weeks * 7;
      const time = who === 'sam' ? TIMES[0] : TIMES[place % TIMES.length];
      // Those who train later in the day still have today's workout to come.
      const lastDay = Math.max(
        stops,
        start - days + 1,
        time === TIMES[0] ? 0 : 1,
      );
      let count = 0;

      for (const daysAgo of range(start, lastDay - 1, -1)) {
        at(daysAgo, time, async () => {
          const date = addDays(today, -daysAgo);
          const isBadDay = who === 'sam' && daysAgo === 0;
          for (const workout of workoutsOn(programmes[who], date)) {
            count++;
            if (
              isBadDay ? workout.name !== 'Knee strength' : count % skips === 0
            )
              continue;
            const trend =
              firstPain + ((lastPain - firstPain) * (start - daysAgo)) / days;
            const pain = Math.min(
              6,
              Math.max(0, Math.round(trend) + WOBBLE[count % 7]),
            );
            await people[who].post('/logs', {
              ...asPrescribed(programmes[who], workout, date),
              completedAt: app.services.clock.now(),
              effort: 6 + WOBBLE[(count * 2 + place) % 7] + (pain > 4 ? 1 : 0),
              pain,
              comment: COMMENTS[count + place] ?? '',
              ...(isBadDay && SAMS_BAD_DAY),
            });
          }
        });
      }
    },
  );
}
