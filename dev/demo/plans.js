// What each demo client was prescribed, and how they got on. Days count back from today.
//
//   template   a starter template's key       start      the programme's first day
//   pain       on the first and the last day  skips      they miss every nth workout
//   stops      the last day on which they log loads      [exercise, first kg, weekly rise]
import {weekdayOf} from '../../domain/dates.js';

export function plansFrom(today) {
  const monday = (weeksAgo) => 7 * weeksAgo + weekdayOf(today) - 1;
  const around = (...offsets) =>
    offsets.map((days) => ((weekdayOf(today) + days + 6) % 7) + 1);
  const lifting = [
    ['Goblet squat', 12, 1],
    ['Romanian deadlift', 20, 2],
    ['Single-arm row', 8, 0.5],
    ['Overhead press', 6, 0.5],
  ];

  return [
    {
      who: 'sam',
      title: 'Knee rehab, phase 1',
      template: 'knee',
      start: monday(7),
      weeks: 4,
      pain: [6, 4],
      skips: 6,
    },
    {
      who: 'sam',
      title: 'Knee rehab, phase 2',
      template: 'knee',
      start: monday(3),
      weeks: 8,
      pain: [5, 0],
      skips: 4,
      weekdays: {
        'Knee strength': around(-3, 0),
        'Knee mobility': around(-2, 0, 2),
      },
      loads: [['Step-up', 5, 1]],
      side: ['Step-up', 'Straight-leg raise'],
    },
    {
      who: 'noor',
      title: 'Shoulder, first steps',
      template: 'shoulder',
      start: monday(3),
      weeks: 8,
      pain: [5, 3],
      skips: 4,
      stops: 8,
    },
    {
      who: 'tomas',
      title: 'Ankle, back to football',
      template: 'ankle',
      start: monday(5),
      weeks: 6,
      pain: [4, 0],
    },
    {
      who: 'aiko',
      title: 'Strength for running',
      template: 'general-strength',
      start: monday(8),
      weeks: 12,
      pain: [1, 0],
      loads: lifting,
    },
    {
      who: 'ben',
      title: 'Back to lifting at work',
      template: 'low-back',
      start: monday(4),
      weeks: 10,
      pain: [5, 0],
      skips: 5,
      stops: 2,
    },
    {
      who: 'clara',
      title: 'Steadier on your feet',
      template: 'balance',
      start: monday(3),
      weeks: 8,
      pain: [2, 1],
      skips: 7,
      weekdays: {'Balance and legs': around(-3, -2, 0, 2)},
    },
    {
      who: 'henrik',
      title: 'Knee arthritis, keep moving',
      template: 'knee',
      start: monday(4),
      weeks: 12,
      pain: [5, 2],
      skips: 5,
      stops: 4,
    },
    {
      who: 'grace',
      title: 'Shoulder, full reach',
      template: 'shoulder',
      start: monday(8),
      weeks: 6,
      pain: [6, 0],
      skips: 9,
      stops: 11,
    },
    {
      who: 'diego',
      title: 'General strength',
      template: 'general-strength',
      start: monday(5),
      weeks: 12,
      pain: [1, 0],
      skips: 8,
      loads: lifting,
    },
    {
      who: 'elena',
      title: 'Achilles loading',
      template: 'ankle',
      start: monday(2),
      weeks: 8,
      pain: [4, 1],
      skips: 6,
    },
    {
      who: 'walter',
      title: 'Easing the low back',
      template: 'low-back',
      start: monday(2),
      weeks: 6,
      pain: [6, 3],
      skips: 3,
    },
  ];
}
