import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';

const STEPS_KEPT = 100;

/**
 * `edit(change, {typing, baseVersion})` with undo and redo. Edits in a row that
 * name the same field as `typing` are undone as one.
 */
export function useHistory(work) {
  const [{past, future}, setHistory] = useState({past: [], future: []});
  const latest = useRef(work);
  useLayoutEffect(() => {
    latest.current = work;
  });

  const edit = useCallback((change, {typing, baseVersion} = {}) => {
    const {plan, setPlan} = latest.current;
    const next = change(plan);
    latest.current = {plan: next, setPlan};
    setPlan(next, baseVersion);
    if (next === plan) return;
    setHistory((history) => ({
      past:
        typing && typing === history.typing
          ? history.past
          : [plan, ...history.past].slice(0, STEPS_KEPT),
      future: [],
      typing,
    }));
  }, []);

  function travel(plan, history) {
    if (!plan) return;
    // A field with the focus would go on showing what was typed in it.
    Keyboard.dismiss();
    work.setPlan(plan);
    setHistory(history);
  }

  const undo = () =>
    travel(past[0], {past: past.slice(1), future: [work.plan, ...future]});
  const redo = () =>
    travel(future[0], {past: [work.plan, ...past], future: future.slice(1)});

  function onKeyDown(event) {
    if (!(event.ctrlKey || event.metaKey) || event.key.toLowerCase() !== 'z')
      return;
    event.preventDefault();
    if (event.shiftKey) redo();
    else undo();
  }

  return {
    edit,
    undo,
    redo,
    onKeyDown,
    canUndo: past.length > 0,
    canRedo: future.length > 0,
  };
}
