import sortBy from 'lodash/sortBy.js';
import {useEffect, useState} from 'react';
import {Platform} from 'react-native';
import {useOnline} from '../hooks/index.js';

const PRELOAD_AFTER_MS = 2_000;

// React.lazy would show its fallback for a moment even when the code is here.
const components = new Map();

async function fetchScreen(load) {
  components.set(load, (await load()).default);
}

/** A route's component, or undefined while its code is on the way. */
export function useScreenCode(load) {
  const [outcome, setOutcome] = useState(null);
  const Component = components.get(load);

  useEffect(() => {
    if (Component) return;
    fetchScreen(load).then(
      () => setOutcome({}),
      (error) => setOutcome({error}),
    );
  }, [Component, load]);

  if (outcome?.error) throw outcome.error;
  return Component;
}

/** Fetches the other screens one by one, once the first has had time to show. */
export function usePreload({tabs, details}) {
  const online = useOnline();

  useEffect(() => {
    // A phone's bundle already holds them all.
    if (Platform.OS !== 'web' || !online) return undefined;
    const waiting = sortBy(
      [...tabs, ...details],
      (route) => !route.preload,
    ).flatMap(({screen, paneScreen}) =>
      paneScreen ? [screen, paneScreen] : screen,
    );
    async function preload() {
      while (waiting.length > 0) await fetchScreen(waiting.shift());
    }
    // A failure ends the round. That screen says so itself if it is opened.
    const timer = setTimeout(
      () => Promise.allSettled([preload()]),
      PRELOAD_AFTER_MS,
    );
    return () => {
      clearTimeout(timer);
      waiting.length = 0;
    };
  }, [tabs, details, online]);
}
