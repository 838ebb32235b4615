import clamp from 'lodash/clamp.js';
import {createContext, useContext} from 'react';

/** The editor's actions, and facts that edits seldom change, so that rows seldom redraw. */
export const EditorContext = createContext(null);

export const useEditor = () => useContext(EditorContext);

/** Why a save was stopped at this field, if it was. */
export const problemAt = (place, field) =>
  place?.field === field ? place.message : undefined;

/** The first editable week in which a workout with `weekNumbers` is due. */
export function useFirstWeek(weekNumbers) {
  const {thisWeek, weeks} = useEditor();
  return (
    weekNumbers.find((week) => week >= thisWeek && week <= weeks) ?? thisWeek
  );
}

/** `place.week`, clamped to the editable weeks of a workout with `weekNumbers`. */
export function useSelectedWeek(place, weekNumbers) {
  const {weeks} = useEditor();
  const firstWeek = useFirstWeek(weekNumbers);
  return clamp(place?.week ?? firstWeek, firstWeek, weeks);
}
