import {
  mdiCalendarCheckOutline,
  mdiChartLine,
  mdiMessageOutline,
  mdiNoteTextOutline,
} from '@mdi/js';
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {useTabNavigator} from '../../../components/index.js';
import ThreadView from '../../../components/ThreadView/index.js';
import NotesTab from './notes/NotesTab.js';
import Overview from './Overview.js';
import ProgressTab from './ProgressTab.js';

const Tabs = createBottomTabNavigator();

const TABS = [
  {
    name: 'ClientOverview',
    icon: mdiCalendarCheckOutline,
    render: (client) => <Overview client={client} />,
  },
  {
    name: 'ClientProgress',
    icon: mdiChartLine,
    render: (client) => <ProgressTab client={client} />,
  },
  {
    name: 'ClientNotes',
    icon: mdiNoteTextOutline,
    render: (client) => <NotesTab client={client} />,
  },
  {
    name: 'ClientMessages',
    icon: mdiMessageOutline,
    badge: (client) => client.unreadCount,
    render: (client) => <ThreadView threadId={client.threadId} />,
  },
];

export default function RecordTabs({client}) {
  const {t} = useTranslation();
  return (
    <Tabs.Navigator {...useTabNavigator()} backBehavior="none">
      {TABS.map(({name, icon, badge, render}) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: client.name,
            tabBarLabel: t(`clients.tabs.${name}`),
            tabBarBadge: badge?.(client),
            icon,
          }}
        >
          {() => render(client)}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
