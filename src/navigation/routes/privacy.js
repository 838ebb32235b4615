import {inSettings} from './accounts.js';

export default [
  {
    ...inSettings,
    name: 'WhoSeesWhat',
    path: 'settings/who-sees-what',
    screen: () => import('../../screens/WhoSeesWhat/index.js'),
  },
  {
    ...inSettings,
    name: 'DataDeletion',
    path: 'settings/deletion',
    screen: () => import('../../screens/DataDeletion/index.js'),
  },
];
