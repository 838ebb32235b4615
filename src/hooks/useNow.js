import {createContext, useContext, useEffect, useState} from 'react';
import {useDevice} from './useDevice.js';

const NowContext = createContext(null);

const minuteOf = (instant) => instant.slice(0, 16);

/** Looks at the clock often, since timers sleep and clocks get changed. */
export function NowProvider({children}) {
  const {clock, foreground} = useDevice();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const look = () => {
      const next = clock.now();
      setNow((shown) => (minuteOf(shown) === minuteOf(next) ? shown : next));
    };
    const timer = setInterval(look, 1000);
    const unsubscribe = foreground.subscribe(look);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, foreground]);

  return <NowContext value={now}>{children}</NowContext>;
}

/** The present instant, renewed each minute. */
export const useNow = () => useContext(NowContext);
