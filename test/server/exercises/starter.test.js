import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import sharp from 'sharp';
import {MEASURE_FIELDS} from '../../../domain/doses.js';
import {doseFor, exerciseSchema} from '../../../domain/exercises/schema.js';
import {thumbnailOf} from '../../../domain/media/urls.js';
import {starterExercises} from '../../../server/exercises/starter/catalogue/index.js';
import {direction} from '../../../server/exercises/starter/drawing/geometry.js';
import {
  drawPositions,
  posesOf,
} from '../../../server/exercises/starter/drawing/index.js';
import {solve} from '../../../server/exercises/starter/drawing/skeleton.js';
import {addProgramme} from '../../support/records.js';
import {startServer} from '../../support/server.js';

const server = await startServer();
after(server.stop);

async function proWithStarterSet() {
  const pro = await server.addPro();
  await pro.post('/exercises/starter');
  return pro;
}

test('there are at least 48 exercises, each valid and with a dose and drawing of its own', () => {
  assert.ok(starterExercises.length >= 48);
  for (const exercise of starterExercises) {
    exerciseSchema.parse(exercise);
    assert.deepEqual(
      doseFor(exercise.measure, exercise.defaultDose),
      exercise.defaultDose,
    );
    assert.doesNotMatch(
      drawPositions(exercise.drawing),
      /NaN|undefined/,
      exercise.key,
    );
  }
  const drawings = new Set(
    starterExercises.map(({drawing}) => drawPositions(drawing)),
  );
  assert.equal(drawings.size, starterExercises.length);
});

test('no joint is under the floor, and no knee or elbow bends backwards', () => {
  const bendOf = ({root, middle, end}) =>
    ((direction(middle, end) - direction(root, middle) + 540) % 360) - 180;
  for (const {key, drawing} of starterExercises) {
    for (const {front, arm, farArm, leg, farLeg} of posesOf(drawing).map(
      solve,
    )) {
      // Seen from the front, a limb may point at the viewer, so its outline says little.
      if (front) continue;
      const heights = [arm, farArm, leg, farLeg].flatMap(({middle, end}) => [
        middle[1],
        end[1],
      ]);
      assert.ok(Math.min(...heights) > 2, `${key}: floor`);
      assert.ok(Math.max(bendOf(leg), bendOf(farLeg)) < 3, `${key}: knee`);
      assert.ok(Math.min(bendOf(arm), bendOf(farArm)) > -3, `${key}: elbow`);
    }
  }
});

test('adding the set twice, even at the same moment, adds it once', async () => {
  const pro = await server.addPro();
  const answers = await Promise.all(
    [1, 2].map(() => pro.post('/exercises/starter')),
  );
  assert.deepEqual(
    answers.sort((a, b) => a.templates - b.templates),
    [
      {exercises: 0, templates: 0},
      {exercises: starterExercises.length, templates: 6},
    ],
  );
});

test('adding it again brings back what was deleted, and keeps what was edited', async () => {
  const pro = await proWithStarterSet();
  const {items} = await pro.get('/exercises');
  const pathOf = (wanted) =>
    `/exercises/${items.find(({name}) => name === wanted).id}`;
  await pro.patch(pathOf('Plank'), {instructions: 'My own words.'});
  await pro.delete(pathOf('Step-up'));
  await pro.delete(pathOf('Biceps curl'));

  assert.deepEqual(await pro.post('/exercises/starter'), {
    exercises: 2,
    templates: 0,
  });
  assert.equal((await pro.get('/exercises')).items.length, items.length);
  assert.equal((await pro.get(pathOf('Plank'))).instructions, 'My own words.');
});

test('every template can be published, has no load or side, and rises by at most a fifth a week', async () => {
  const pro = await proWithStarterSet();
  const client = await server.addClient(pro);
  const templates = await server.db
    .selectFrom('templates')
    .selectAll()
    .where('ownerProId', '=', pro.id)
    .execute();
  assert.equal(templates.filter(({starter}) => starter).length, 6);

  for (const {title, weeks, workouts} of templates) {
    const programme = await addProgramme(pro, client, {
      title,
      weeks,
      workouts,
      items: [],
    });
    for (const item of programme.workouts.flatMap(({items}) => items)) {
      assert.deepEqual([item.targetLoadKg, item.side], [null, null]);
      const amounts = [item, ...item.steps].map(
        (dose) => dose.sets * dose[MEASURE_FIELDS[item.measure].target],
      );
      amounts
        .slice(1)
        .forEach((amount, week) =>
          assert.ok(amount * 5 <= amounts[week] * 6, `${title}: ${item.name}`),
        );
    }
  }
});

test('a drawing is served wide, and square for lists', async () => {
  const pro = await proWithStarterSet();
  const [{mediaUrl}] = (await pro.get('/exercises')).items;
  const client = await server.addClient(pro);
  const full = await sharp(await client.get(mediaUrl)).metadata();
  const thumb = await sharp(await client.get(thumbnailOf(mediaUrl))).metadata();
  assert.deepEqual(
    [full.width, full.height, thumb.width, thumb.height],
    [1280, 600, 240, 240],
  );
});
