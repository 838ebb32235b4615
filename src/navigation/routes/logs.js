const logDetail = {
  name: 'LogDetail',
  path: 'logs/:logId',
  screen: () => import('../../screens/LogDetail/index.js'),
};

export default [
  {...logDetail, who: 'pro', tab: 'Clients', pane: true},
  {...logDetail, who: 'client', tab: 'Programme', preload: true},
  {
    name: 'LogCorrection',
    path: 'logs/:logId/correct',
    who: ['pro', 'client'],
    tab: ['Clients', 'Programme'],
    parent: 'LogDetail',
    preload: true,
    screen: () => import('../../screens/LogCorrection/index.js'),
  },
  {
    name: 'ClinicLog',
    path: 'clients/:clientId/log',
    who: 'pro',
    tab: 'Clients',
    parent: 'ClientDetail',
    screen: () => import('../../screens/ClinicLog/index.js'),
  },
];
