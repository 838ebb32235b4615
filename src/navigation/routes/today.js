import {mdiCalendarCheckOutline, mdiHomeOutline} from '@mdi/js';

export default [
  {
    name: 'Today',
    path: 'today',
    who: 'client',
    icon: mdiHomeOutline,
    preload: true,
    screen: () => import('../../screens/Today/index.js'),
  },
  {
    name: 'Programme',
    path: 'programme',
    who: 'client',
    icon: mdiCalendarCheckOutline,
    preload: true,
    screen: () => import('../../screens/Programme/index.js'),
  },
  {
    name: 'WorkoutPlayer',
    path: 'workout/:workoutId/:dueDate',
    who: 'client',
    tab: 'Today',
    preload: true,
    screen: () => import('../../screens/WorkoutPlayer/index.js'),
  },
  {
    name: 'SoreReport',
    path: 'too-sore',
    who: 'client',
    tab: 'Today',
    preload: true,
    screen: () => import('../../screens/SoreReport/index.js'),
  },
];
