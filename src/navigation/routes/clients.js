import {mdiAccountGroupOutline} from '@mdi/js';

const inRecord = {
  who: 'pro',
  tab: 'Clients',
  parent: 'ClientDetail',
  pane: true,
};

export default [
  {
    name: 'Clients',
    path: 'clients',
    who: 'pro',
    icon: mdiAccountGroupOutline,
    paneScreen: () => import('../../screens/CaseloadOverview/index.js'),
    screen: () => import('../../screens/Clients/index.js'),
  },
  {
    name: 'ClientDetail',
    path: 'clients/:clientId',
    who: 'pro',
    tab: 'Clients',
    pane: true,
    preload: true,
    screens: {
      ClientOverview: '',
      ClientProgress: 'progress',
      ClientNotes: 'notes',
      ClientMessages: 'messages',
    },
    screen: () => import('../../screens/ClientDetail/index.js'),
  },
  {
    ...inRecord,
    name: 'ClientProfile',
    path: 'clients/:clientId/details',
    screen: () => import('../../screens/ClientProfile/index.js'),
  },
  {
    ...inRecord,
    name: 'AccessHistory',
    path: 'clients/:clientId/access',
    screen: () => import('../../screens/AccessHistory/index.js'),
  },
];
