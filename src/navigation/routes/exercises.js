import {mdiDumbbell} from '@mdi/js';

export default [
  {
    name: 'Library',
    path: 'library',
    who: 'pro',
    icon: mdiDumbbell,
    screen: () => import('../../screens/Library/index.js'),
  },
  {
    name: 'ExerciseEditor',
    path: 'exercises/:exerciseId',
    who: 'pro',
    tab: 'Library',
    screen: () => import('../../screens/ExerciseEditor/index.js'),
  },
];
