export default [
  {
    name: 'Team',
    path: 'settings/team',
    who: 'pro',
    tab: 'Settings',
    screen: () => import('../../screens/Team/index.js'),
  },
  {
    name: 'CareTeam',
    path: 'clients/:clientId/care-team',
    who: 'pro',
    tab: 'Clients',
    parent: 'ClientDetail',
    pane: true,
    screen: () => import('../../screens/CareTeam/index.js'),
  },
  {
    name: 'MyCareTeam',
    path: 'settings/care-team',
    who: 'client',
    tab: 'Settings',
    screen: () => import('../../screens/MyCareTeam/index.js'),
  },
];
