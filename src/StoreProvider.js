import {useEffect, useState} from 'react';
import {Provider} from 'react-redux';
import {useDevice} from './hooks/useDevice.js';
import background from './store/background.js';
import {openStore} from './store/index.js';

/** Shows its children once the device's records have been read. */
export default function StoreProvider({children}) {
  const device = useDevice();
  const [{store, error}, setOpened] = useState({});

  useEffect(() => {
    const opening = openStore(device, background).catch((cause) => ({
      error: cause,
    }));
    opening.then(setOpened);
    return () => {
      opening.then(({close}) => close?.());
    };
  }, [device]);

  if (error) throw error;
  return store && <Provider store={store}>{children}</Provider>;
}
