export default [
  {
    name: 'ImportClients',
    path: 'import',
    who: 'pro',
    tab: 'Clients',
    pane: true,
    screen: () => import('../../screens/ImportClients/index.js'),
  },
];
