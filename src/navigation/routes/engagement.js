import {mdiBellCogOutline} from '@mdi/js';

export default [
  {
    name: 'Rules',
    path: 'rules',
    who: 'pro',
    icon: mdiBellCogOutline,
    screen: () => import('../../screens/Rules/index.js'),
  },
  {
    name: 'RuleEditor',
    path: 'rules/:ruleId',
    who: 'pro',
    tab: 'Rules',
    screen: () => import('../../screens/RuleEditor/index.js'),
  },
];
