import {render} from '@testing-library/react-native';
import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import App from '../../../src/App.js';
import {signIn} from '../../../src/store/session/thunks.js';

/** Renders the app on `device`, and signs in with `session`: `{token, user}`. */
export function renderSignedIn(device, session) {
  function SignIn() {
    const dispatch = useDispatch();
    useEffect(() => {
      dispatch(signIn(session));
    }, [dispatch]);
    return null;
  }
  render(<App device={device} welcomeExtra={SignIn} />);
}
