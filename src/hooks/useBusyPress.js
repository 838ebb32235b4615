import {useRef, useState} from 'react';
import {useToast} from './useOverlays.js';

/**
 * Gives `[press, busy]`. While an async handler runs, further presses do
 * nothing; if it fails, the user is told why.
 */
export function useBusyPress(handler) {
  const toast = useToast();
  const [busy, setBusy] = useState(false);
  // A second tap can come before the next render.
  const running = useRef(false);

  async function press() {
    if (running.current) return;
    running.current = true;
    try {
      const result = handler?.();
      if (result?.then) {
        setBusy(true);
        await result;
      }
    } catch (error) {
      toast.error(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return [press, busy];
}
