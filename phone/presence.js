import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

export function createNetwork(serverUrl) {
  // By default NetInfo asks Google. What matters is whether our server answers.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async ({status}) => status > 0,
    useNativeReachability: false,
  });
  return {
    subscribe(listener) {
      let last;
      return NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
        // Either is null until known, and a call is then worth trying.
        const online = isConnected !== false && isInternetReachable !== false;
        if (online === last) return;
        last = online;
        listener(online);
      });
    },
  };
}

export const foreground = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is 'inactive' behind its own dialogs, with the app still in view.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
