export default [
  {
    name: 'Template',
    path: 'templates/:templateId',
    who: 'pro',
    tab: 'Library',
    screen: () => import('../../screens/Template/index.js'),
  },
];
