export default [
  {
    name: 'InviteClient',
    path: 'invite',
    who: 'pro',
    tab: 'Clients',
    pane: true,
    screen: () => import('../../screens/InviteClient/index.js'),
  },
];
