import {randomUUID} from 'node:crypto';
import {CLIENTS} from '../cast.js';

// Each line is [days ago, time, sender, words, options]. Everyone reads it at once,
// unless it is `unread`; `quotes` makes it a reply to the client's latest workout.
const CONVERSATIONS = {
  sam: [
    [
      55,
      '09:10',
      'maya',
      'Welcome, Sam. Your first weeks are ready. Write here whenever something doesn’t feel right.',
    ],
    [
      55,
      '12:32',
      'sam',
      'Thanks Maya. Should I wear the brace for the exercises?',
    ],
    [
      55,
      '13:05',
      'maya',
      'Off for the ones lying down, on for anything standing.',
    ],
    [
      13,
      '08:12',
      'sam',
      'Walked down the stairs without the rail this morning!',
    ],
    [
      13,
      '09:40',
      'maya',
      'That’s a real milestone, and it shows in your workouts too.',
      {quotes: true},
    ],
    [6, '13:15', 'sam', 'Will do. I’ll use the bottom stair at home.'],
    [6, '13:30', 'maya', 'Perfect. Keep a hand on the rail.'],
    [
      0,
      '07:42',
      'sam',
      'A bit swollen after the step-ups. Is that normal?',
      {unread: true},
    ],
    [0, '07:44', 'sam', 'I’ve put some ice on it for now.', {unread: true}],
  ],
  aiko: [
    [20, '19:02', 'aiko', 'I’ve entered the half marathon in April. Too soon?'],
    [
      19,
      '08:25',
      'maya',
      'Not at all. Keep the long run and the heavy leg day two days apart.',
    ],
    [
      1,
      '19:20',
      'aiko',
      'The last set felt easy today. Can I go heavier next week?',
      {unread: true},
    ],
  ],
  noor: [
    [
      21,
      '20:15',
      'noor',
      'The shoulder aches at night. Should I still do the stretches?',
    ],
    [
      20,
      '08:40',
      'maya',
      'Yes, gently, and stop before it turns sharp. A pillow under that arm may help you sleep.',
    ],
  ],
  tomas: [
    [
      4,
      '18:10',
      'tomas',
      'Training starts again on the 20th. Do you think I’ll be ready?',
    ],
    [
      3,
      '10:05',
      'maya',
      'It looks good. We’ll test your hopping at the next visit and decide then.',
      {quotes: true},
    ],
  ],
  clara: [
    [
      2,
      '11:20',
      'clara',
      'Is it all right to hold the kitchen counter for the standing ones?',
    ],
    [
      2,
      '11:48',
      'maya',
      'Please do. Try just your fingertips when you feel steady.',
    ],
  ],
  henrik: [
    [5, '16:30', 'henrik', 'We’re off to see the grandchildren for two weeks.'],
    [
      4,
      '08:50',
      'maya',
      'Enjoy it! I’ll pause your programme. A daily walk is plenty.',
    ],
  ],
  elena: [
    [
      3,
      '13:00',
      'elena',
      'The heel is stiff for the first few steps in the morning.',
    ],
    [
      3,
      '14:25',
      'jonas',
      'That’s usual at this stage. Tell me if it lasts more than half an hour.',
    ],
  ],
};

export default function messages({app, people, at}) {
  async function readAll({threadId}, upTo) {
    for (const person of Object.values(people)) {
      // Professionals outside the care team are refused, which is as it should be.
      if (person.role === 'pro' || person.threadId === threadId)
        await person.call('POST', `/threads/${threadId}/read`, {upTo});
    }
  }

  for (const [who, lines] of Object.entries(CONVERSATIONS)) {
    for (const [daysAgo, time, sender, text, {unread, quotes} = {}] of lines) {
      at(daysAgo, time, async () => {
        const {clientId, threadId} = people[who];
        const logs =
          quotes && (await people[sender].get(`/logs?clientId=${clientId}`));
        const {seq} = await people[sender].post(
          `/threads/${threadId}/messages`,
          {
            clientMsgId: randomUUID(),
            text,
            logId: logs?.items[0].id,
          },
        );
        if (!unread) await readAll(people[who], seq);
      });
    }
  }

  // Everyone but Noor keeps up with the automatic messages.
  at(1, '21:00', async () => {
    for (const who of Object.keys(CLIENTS).filter((key) => key !== 'noor')) {
      const {post, threadId} = people[who];
      await post(`/threads/${threadId}/read`, {upTo: app.services.clock.now()});
    }
  });
}
