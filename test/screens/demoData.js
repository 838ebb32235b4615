import mapValues from 'lodash/mapValues.js';
import {CLIENTS, PROS} from '../../dev/demo/cast.js';
import {seedDemo} from '../../dev/demo/seed.js';
import {actAs} from '../../dev/server/people.js';
import {workoutsOn} from '../../domain/schedule.js';
import {addExercise, addProgramme, logOf} from '../support/records.js';
import {MONDAY} from '../support/server.js';

const DEMO_DATE = '2027-03-04';
export const DEMO_TIME = `${DEMO_DATE}T10:20:00.000Z`;

const LONG_NAME = 'Maria-Magdalena Wolfeschlegelsteinhausen-Bergerdorff de Sá';
const LONG_TITLE =
  'Single-leg Romanian deadlift with a contralateral cable row';

async function signInDemoUsers({app, db}) {
  const users = {};
  for (const [key, {email}] of Object.entries({...PROS, ...CLIENTS})) {
    const {id} = await db
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirstOrThrow();
    users[key] = await actAs(app, id);
  }
  return users;
}

async function addLongNameUsers(server) {
  const longNamePro = await server.addPro({name: LONG_NAME});
  const longNameClient = await server.addClient(longNamePro, {name: LONG_NAME});
  const exercise = await addExercise(longNamePro, {name: LONG_TITLE});
  const items = [
    {exerciseId: exercise.id, sets: 3, targetReps: 10, targetLoadKg: 102.5},
  ];
  const programme = await addProgramme(longNamePro, longNameClient, {
    title: LONG_TITLE,
    items,
    workouts: [1, 4].map((weekday) => ({
      groupId: 'long-name',
      name: LONG_TITLE,
      weekday,
      items,
    })),
  });
  await longNameClient.post('/logs', logOf(programme, MONDAY, {pain: 8}));
  return {longNamePro, longNameClient};
}

/** The values of the `:name` parameters in screen paths, for a demo clinic seeded on `date`. */
export async function findPathParams(users, date) {
  const {maya, sam, clara} = users;
  const getFirstItem = async (user, url) => (await user.get(url)).items[0];
  const getProgramme = async ({clientId}) => {
    const {items} = await maya.get(`/programmes?clientId=${clientId}`);
    const {id} = items.find(({status}) => status === 'published');
    return maya.get(`/programmes/${id}`);
  };
  const clients = (await maya.get('/clients')).items;
  const [dueWorkout] = workoutsOn(await getProgramme(clara), date);
  return {
    ...mapValues(users, 'clientId'),
    date,
    workoutId: dueWorkout.id,
    programmeId: (await getProgramme(sam)).id,
    invitedId: clients.find(({status}) => status === 'invited').id,
    threadId: clients.find(({id}) => id === sam.clientId).threadId,
    logId: (await getFirstItem(maya, `/logs?clientId=${sam.clientId}`)).id,
    otherLogId: (await getFirstItem(maya, `/logs?clientId=${clara.clientId}`))
      .id,
    exerciseId: (await getFirstItem(maya, '/exercises')).id,
    templateId: (await getFirstItem(maya, '/templates')).id,
    ruleId: (await getFirstItem(maya, '/rules')).id,
  };
}

/** Seeds the demo clinic and some edge-case accounts, and signs everyone in. */
export async function seedScreenData(server) {
  server.clock.moveTo(DEMO_TIME);
  await seedDemo(server.app, 'UTC');
  const users = {
    ...(await signInDemoUsers(server)),
    ...(await addLongNameUsers(server)),
    newPro: await server.addPro({name: 'Robin Hale'}),
  };
  return {users, pathParams: await findPathParams(users, DEMO_DATE)};
}
