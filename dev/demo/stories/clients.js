import {searchConditions} from '../../../domain/clients/conditions.js';
import {addDays} from '../../../domain/dates.js';
import {CLIENTS} from '../cast.js';

// `onset` is in days before today. The phone numbers are in a range kept for fiction.
const PROFILES = {
  sam: {
    goals: 'Run 5 km without pain',
    codes: ['S83.511D'],
    precautions: 'No pivoting or jumping until week 16',
    phone: '07700 900141',
    onsetKind: 'surgery',
    onset: 69,
  },
  noor: {
    goals: 'Reach the top shelf and sleep on either side',
    codes: ['M75.01'],
    phone: '07700 900252',
  },
  tomas: {goals: 'Play a full football match', codes: ['S93.401D'], onset: 51},
  aiko: {goals: 'Run a half marathon in under 1 hour 45'},
  ben: {goals: 'Garden for an hour without a break', codes: ['M54.50']},
  clara: {
    goals: 'Walk to the shops without a stick',
    codes: ['Z91.81', 'M81.0'],
    precautions: 'Always within reach of a worktop or a chair',
    phone: '07700 900363',
  },
  henrik: {goals: 'Take the stairs one foot after the other', codes: ['M17.0']},
  priya: {goals: 'Work a full day at a desk in comfort', codes: ['M54.2']},
  grace: {goals: 'Swim front crawl again', codes: ['S46.011D'], onset: 80},
  diego: {goals: 'Squat his own body weight'},
  elena: {goals: 'Play tennis twice a week', codes: ['M76.61']},
  walter: {goals: 'Lift his grandchildren', codes: ['M54.50']},
};

const STAGE_CHANGES = [
  ['aiko', 64, 'performance'],
  ['diego', 43, 'performance'],
  ['grace', 30, 'return_to_activity'],
  ['tomas', 20, 'return_to_activity'],
  ['ben', 12, 'return_to_activity'],
  ['elena', 5, 'return_to_activity'],
];

const INVITES = [
  [6, {name: 'Olivia Marsh', email: 'olivia@demo.example'}],
  [2, {name: 'Karim Mansour', email: 'karim@demo.example'}],
  [1, {name: 'Ingrid Solberg', email: 'ingrid@demo.example'}],
];

export default function clients({today, people, programmes, at}) {
  const ago = (days) => addDays(today, -days);
  const onRecord = (who, method, path, body) => () =>
    people[CLIENTS[who].pro][method](
      `/clients/${people[who].clientId}${path}`,
      body,
    );

  for (const [who, {codes = [], onset, ...rest}] of Object.entries(PROFILES)) {
    const profile = {
      ...rest,
      conditionTags: codes.map((code) => searchConditions(code)[0]),
      onsetDate: onset && ago(onset),
    };
    at(CLIENTS[who].joined, '06:15', onRecord(who, 'patch', '', profile));
  }
  for (const [who, daysAgo, stage] of STAGE_CHANGES)
    at(daysAgo, '11:00', onRecord(who, 'patch', '', {stage}));

  at(
    10,
    '15:00',
    onRecord('grace', 'post', '/archive', {outcome: 'goals_met'}),
  );
  at(4, '15:00', async () => {
    await onRecord('henrik', 'post', '/pause', {from: ago(3), to: ago(-10)})();
    programmes.henrik = await people.maya.get(
      `/programmes/${programmes.henrik.id}`,
    );
  });

  for (const [daysAgo, person] of INVITES)
    at(daysAgo, '10:00', () => people.maya.post('/invites', person));
}
