import range from 'lodash/range.js';
import {addDays} from '../../../domain/dates.js';
import {itemInWeek} from '../../../domain/doses.js';
import {CLIENTS, PROS} from '../cast.js';
import {plansFrom} from '../plans.js';

function itemFor({weeks, loads = [], side = []}, item) {
  const [, firstKg, rise] = loads.find(([name]) => name === item.name) ?? [];
  const loaded = firstKg && {
    targetLoadKg: firstKg,
    steps: range(2, weeks + 1).map((fromWeek) => ({
      ...itemInWeek(item, fromWeek),
      fromWeek,
      targetLoadKg: firstKg + rise * (fromWeek - 1),
    })),
  };
  return {
    ...item,
    ...loaded,
    side: side.includes(item.name) ? 'right' : item.side,
  };
}

function workoutsFor(plan, template) {
  const groups = Object.values(
    Object.fromEntries(
      template.workouts.map((workout) => [workout.name, workout]),
    ),
  );
  return groups.flatMap(({name, groupId, items}) =>
    (
      plan.weekdays?.[name] ??
      template.workouts
        .filter((each) => each.name === name)
        .map(({weekday}) => weekday)
    ).map((weekday) => ({
      name,
      groupId,
      weekday,
      items: items.map((item) => itemFor(plan, item)),
    })),
  );
}

export default function prescribe({app, today, people, programmes, at}) {
  for (const [key, {joined}] of Object.entries(PROS))
    at(joined, '07:00', () => people[key].post('/exercises/starter'));

  for (const plan of plansFrom(today)) {
    const {who, title, start, weeks} = plan;
    at(start, '06:30', async () => {
      const pro = people[CLIENTS[who].pro];
      const template = await app.services.db
        .selectFrom('templates')
        .select('workouts')
        .where('ownerProId', '=', pro.id)
        .where('starterKey', '=', plan.template)
        .executeTakeFirstOrThrow();
      programmes[who] = await pro.post('/programmes', {
        clientId: people[who].clientId,
        title,
        startDate: addDays(today, -start),
        weeks,
        workouts: workoutsFor(plan, template),
        publish: true,
      });
    });
  }

  const adjustSam = (exercise, fields, message) => async () => {
    const {id, version, workouts} = programmes.sam;
    programmes.sam = await people.maya.put(`/programmes/${id}`, {
      ...programmes.sam,
      baseVersion: version,
      workouts: workouts.map((workout) => ({
        ...workout,
        items: workout.items.map((item) =>
          item.name === exercise ? {...item, ...fields(item)} : item,
        ),
      })),
      publish: true,
      message,
    });
  };
  const withSets = (sets, {steps}) => ({
    sets,
    steps: steps.map((step) => ({...step, sets})),
  });

  at(
    15,
    '12:10',
    adjustSam('Wall squat', (item) => withSets(3, item)),
  );
  at(
    6,
    '12:40',
    adjustSam(
      'Step-up',
      (item) => ({...withSets(3, item), notes: 'Use the low step for now.'}),
      'I’ve added a third set of step-ups. Stop if the pain goes above 4.',
    ),
  );
}
