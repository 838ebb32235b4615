import {useSyncExternalStore} from 'react';
import {useServices} from './useServices.js';

const DRAFT_KEY_PREFIX = 'workout/';

export const getWorkoutDraftKey = ({workoutId, dueDate}) =>
  `${DRAFT_KEY_PREFIX}${dueDate}/${workoutId}`;

/** The `about` of each workout session that has a stored draft. */
export function useUnfinishedWorkouts() {
  const {drafts} = useServices();
  const keys = useSyncExternalStore(drafts.subscribe, () =>
    drafts
      .keys()
      .filter((key) => key.startsWith(DRAFT_KEY_PREFIX))
      .join(),
  );
  return keys ? keys.split(',').map((key) => drafts.get(key).about) : [];
}
