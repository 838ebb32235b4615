import {useEffect, useState} from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** If `isEnabled` at mount, true for the duration of a double tap. */
export function useDoubleTapGuard(isEnabled) {
  const [isActive, setIsActive] = useState(isEnabled);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return isActive;
}
