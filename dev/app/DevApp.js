import {useEffect, useState} from 'react';
import App from '../../src/App.js';
import {withDevClock} from './devClock.js';
import TestLogins from './TestLogins.js';

/** The app with the dev clock and the test logins, for an entry that can't wait before it renders. */
export default function DevApp({device}) {
  const [devDevice, setDevDevice] = useState(null);
  useEffect(() => {
    withDevClock(device).then(setDevDevice);
  }, [device]);
  return devDevice && <App device={devDevice} welcomeExtra={TestLogins} />;
}
