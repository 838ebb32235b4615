const inRecord = {who: 'pro', tab: 'Clients', pane: true};

export default [
  {
    ...inRecord,
    name: 'ProgrammeHistory',
    path: 'clients/:clientId/history',
    parent: 'ClientDetail',
    screen: () => import('../../screens/ProgrammeHistory/index.js'),
  },
  {
    ...inRecord,
    name: 'ProgrammeVersion',
    path: 'clients/:clientId/history/:programmeId/:version',
    parent: 'ProgrammeHistory',
    screen: () => import('../../screens/ProgrammeVersion/index.js'),
  },
];
