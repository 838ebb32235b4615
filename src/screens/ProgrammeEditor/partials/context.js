import clamp from 'lodash/clamp.js';
import {createContext, useContext} from 'react';

/** The editor's actions, and facts that edits seldom change, so that rows seldom redraw. */
export const EditorContext = createContext(null);

export const useEditor = () => useContext(EditorContext);

/** Why a save was stopped at this field, if it was. */
export const problemAt = (place, field) =>
  place?.field === field ? place.message : undefined;

/** The week that a place shows, among those that can be changed. */
export function useWeekAt(place) {
  const {thisWeek, weeks} = useEditor();
  return clamp(place?.week ?? thisWeek, thisWeek, weeks);
}
