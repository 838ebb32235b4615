import {addDays} from '../../../domain/dates.js';
import {MEASURE_PRESETS} from '../../../domain/measures/presets.js';
import {CLIENTS} from '../cast.js';

const RETURN = 'return_to_activity';

// Each row is [client key, preset, name, target, criterion stage, weekly values].
const MEASURES = [
  [
    'sam',
    'kneeFlexion',
    'Knee flexion, right',
    125,
    RETURN,
    [78, 90, 101, 108, 116, 121, 124, 128],
  ],
  [
    'sam',
    'singleLegStand',
    'Single-leg stand, right',
    30,
    RETURN,
    [9, 15, 22, 27, 32],
  ],
  [
    'sam',
    'ownActivity',
    'Walking downstairs',
    8,
    RETURN,
    [2, 3, 3, 4, 5, 6, 6],
  ],
  [
    'noor',
    'shoulderFlexion',
    'Shoulder flexion, right',
    150,
    RETURN,
    [95, 102, 110, 112],
  ],
  [
    'tomas',
    'singleLegStand',
    'Single-leg stand, right',
    45,
    'performance',
    [14, 22, 31, 40, 48],
  ],
  [
    'tomas',
    'ownActivity',
    'Sprinting and turning',
    9,
    'performance',
    [3, 5, 6, 8, 9],
  ],
  [
    'clara',
    'timedUpAndGo',
    'Timed Up and Go',
    12,
    RETURN,
    [16.4, 15.1, 13.8, 12.9],
  ],
  ['clara', 'chairStand', '30-second chair stand', 10, RETURN, [7, 8, 9, 11]],
  ['ben', 'ownActivity', 'Gardening', null, null, [3, 4, 6, 6, 7]],
  ['elena', 'ownActivity', 'Playing tennis', 8, 'performance', [2, 4, 5]],
];

const LAST_VALUE_DAYS_AGO = 2;

export default function addMeasureStory({today, people, at}) {
  at(LAST_VALUE_DAYS_AGO, '14:00', async () => {
    for (const [
      clientKey,
      preset,
      name,
      target,
      criterionStage,
      values,
    ] of MEASURES) {
      const pro = people[CLIENTS[clientKey].pro];
      const {unit, direction} = MEASURE_PRESETS[preset];
      const measure = await pro.post(
        `/clients/${people[clientKey].clientId}/measures`,
        {preset, name, unit, direction, target, criterionStage},
      );
      for (const [weeksAgo, value] of values.toReversed().entries()) {
        const date = addDays(today, -LAST_VALUE_DAYS_AGO - 7 * weeksAgo);
        await pro.post(`/measures/${measure.id}/values`, {date, value});
      }
    }
  });
}
