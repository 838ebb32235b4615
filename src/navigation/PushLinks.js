import {useNavigation} from '@react-navigation/native';
import PushBanner from '../components/PushBanner/index.js';
import {useDevice} from '../hooks/index.js';
import {openTab} from './Frame.js';
import {TABS} from './siteMap.js';

/** Opens the screen that a push names, where the entry handed in a PushGateway. */
export default function PushLinks({siteMap}) {
  const navigation = useNavigation();
  const {push} = useDevice();

  function open(link) {
    const route = siteMap.stateAt(`/app/${link}`)?.routes.at(-1);
    if (route?.name === TABS) openTab(navigation, route.state.routes[0].name);
    else if (route) navigation.navigate(route.name, route.params);
  }

  return push && <PushBanner onOpen={open} />;
}
