import {mdiCogOutline} from '@mdi/js';

const guest = {who: 'guest', preload: true};

export const inSettings = {who: ['pro', 'client'], tab: 'Settings'};

export default [
  {
    ...guest,
    name: 'Welcome',
    path: 'welcome',
    screen: () => import('../../screens/Welcome/index.js'),
  },
  {
    ...guest,
    name: 'SignInCode',
    path: 'welcome/code',
    screen: () => import('../../screens/SignInCode/index.js'),
  },
  {
    ...guest,
    name: 'ChooseRole',
    path: 'welcome/role',
    screen: () => import('../../screens/ChooseRole/index.js'),
  },
  {
    ...guest,
    name: 'ProSignUp',
    path: 'welcome/professional',
    screen: () => import('../../screens/ProSignUp/index.js'),
  },
  {
    ...guest,
    name: 'Join',
    path: 'join',
    screen: () => import('../../screens/Join/index.js'),
  },
  {
    name: 'Settings',
    path: 'settings',
    who: ['pro', 'client'],
    icon: mdiCogOutline,
    preload: true,
    screen: () => import('../../screens/Settings/index.js'),
  },
  {
    ...inSettings,
    name: 'Profile',
    path: 'settings/profile',
    screen: () => import('../../screens/Profile/index.js'),
  },
  {
    ...inSettings,
    name: 'TimeZone',
    path: 'settings/time-zone',
    screen: () => import('../../screens/TimeZone/index.js'),
  },
  {
    ...inSettings,
    name: 'ChangeEmail',
    path: 'settings/email',
    screen: () => import('../../screens/ChangeEmail/index.js'),
  },
  {
    ...inSettings,
    name: 'Passkeys',
    path: 'settings/passkeys',
    screen: () => import('../../screens/Passkeys/index.js'),
  },
  {
    ...inSettings,
    name: 'Devices',
    path: 'settings/devices',
    screen: () => import('../../screens/Devices/index.js'),
  },
];
