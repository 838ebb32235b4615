import {mdiMessageOutline} from '@mdi/js';
import {useUnreadTotal} from '../../store/messages/api.js';

const who = ['pro', 'client'];

export default [
  {
    name: 'Messages',
    path: 'messages',
    who,
    icon: mdiMessageOutline,
    useBadge: useUnreadTotal,
    paneScreen: () => import('../../screens/MessagesPane/index.js'),
    preload: true,
    screen: () => import('../../screens/Messages/index.js'),
  },
  {
    name: 'Thread',
    path: 'messages/:threadId',
    who,
    tab: 'Messages',
    pane: true,
    preload: true,
    screen: () => import('../../screens/Thread/index.js'),
  },
  {
    name: 'Notifications',
    path: 'settings/notifications',
    who,
    tab: 'Settings',
    screen: () => import('../../screens/Notifications/index.js'),
  },
];
