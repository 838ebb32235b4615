import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';

const MAX_UNDO_DEPTH = 100;

// A snapshot includes `baseVersion`, so undoing past another user's save
// raises a conflict instead of silently reverting their change.
const takeSnapshot = ({plan, baseVersion}) => ({plan, baseVersion});

/**
 * `edit(change, {typing, baseVersion})` with undo and redo. Consecutive edits
 * with the same `typing` key are undone together.
 */
export function useHistory(work) {
  const [{past, future}, setHistory] = useState({past: [], future: []});
  const workRef = useRef(work);
  useLayoutEffect(() => {
    workRef.current = work;
  });

  const edit = useCallback((change, {typing, baseVersion} = {}) => {
    const previous = workRef.current;
    const plan = change(previous.plan);
    workRef.current = {...previous, plan};
    previous.setPlan(plan, baseVersion);
    if (plan === previous.plan) return;
    setHistory((history) => ({
      past:
        typing && typing === history.typing
          ? history.past
          : [takeSnapshot(previous), ...history.past].slice(0, MAX_UNDO_DEPTH),
      future: [],
      typing,
    }));
  }, []);

  function restoreSnapshot(snapshot, nextHistory) {
    if (!snapshot) return;
    // A focused input keeps its typed text until it blurs.
    Keyboard.dismiss();
    work.setPlan(snapshot.plan, snapshot.baseVersion);
    setHistory(nextHistory);
  }

  const undo = () =>
    restoreSnapshot(past[0], {
      past: past.slice(1),
      future: [takeSnapshot(work), ...future],
    });
  const redo = () =>
    restoreSnapshot(future[0], {
      past: [takeSnapshot(work), ...past],
      future: future.slice(1),
    });

  /** Call after saving, so undoing past `savedVersion` raises no conflict. */
  function rebaseSnapshots(savedVersion) {
    const rebaseSnapshot = (snapshot) =>
      snapshot.baseVersion === work.baseVersion
        ? {...snapshot, baseVersion: savedVersion}
        : snapshot;
    setHistory((history) => ({
      past: history.past.map(rebaseSnapshot),
      future: history.future.map(rebaseSnapshot),
    }));
  }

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
    rebaseSnapshots,
    onKeyDown,
    canUndo: past.length > 0,
    canRedo: future.length > 0,
  };
}
