import {mdiChartLine} from '@mdi/js';

export default [
  {
    name: 'Progress',
    path: 'progress',
    who: 'client',
    icon: mdiChartLine,
    screen: () => import('../../screens/Progress/index.js'),
  },
];
