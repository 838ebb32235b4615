import {useCallback, useEffect, useState} from 'react';
import {useDevice} from './useDevice.js';

/** `[state, request]`. The state is read again on returning from the phone's settings. */
export function usePermission(name) {
  const {permissions, foreground} = useDevice();
  const [state, setState] = useState('undecided');

  useEffect(() => {
    const check = () => permissions.check(name).then(setState);
    check();
    return foreground.subscribe((active) => active && check());
  }, [permissions, foreground, name]);

  const request = useCallback(async () => {
    const answer = await permissions.request(name);
    setState(answer);
    return answer;
  }, [permissions, name]);

  return [state, request];
}
