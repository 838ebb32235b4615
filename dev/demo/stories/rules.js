import range from 'lodash/range.js';
import {sweepRules} from '../../../server/engagement/sweep.js';

const RULES_SINCE = 12;

export default function rules({app, people, at}) {
  at(RULES_SINCE, '16:00', async () => {
    const {maya, jonas, clara, ben, tomas} = people;
    const {items} = await maya.post('/rules/starter');
    const reminder = items.find(({type}) => type === 'due_reminder');
    await maya.patch(`/rules/${reminder.id}`, {
      clientIds: [clara, ben, tomas].map(({clientId}) => clientId),
    });
    await jonas.post('/rules', items[0]);
  });

  // A few runs a day tell the story, and seed faster than all 96.
  for (const daysAgo of range(RULES_SINCE)) {
    for (const time of ['08:00', '09:00', '18:45'])
      at(daysAgo, time, () => sweepRules(app.services));
  }
  at(0, '23:59', () => sweepRules(app.services));
}
