export default [
  {
    name: 'ProgrammeEditor',
    path: 'clients/:clientId/programmes/:programmeId',
    who: 'pro',
    tab: 'Clients',
    parent: 'ClientDetail',
    preload: true,
    screen: () => import('../../screens/ProgrammeEditor/index.js'),
  },
  {
    name: 'ProgrammeReview',
    path: 'clients/:clientId/programmes/:programmeId/publish',
    who: 'pro',
    tab: 'Clients',
    parent: 'ProgrammeEditor',
    preload: true,
    screen: () => import('../../screens/ProgrammeReview/index.js'),
  },
];
