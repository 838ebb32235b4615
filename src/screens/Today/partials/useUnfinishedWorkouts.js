import {useServices} from '../../../hooks/index.js';
import {useDraftKeys} from '../../../hooks/useDraftKeys.js';
import {isWorkoutDraftKey} from '../../../store/drafts/keys.js';

/** The `about` of each workout session that has a stored draft. */
export function useUnfinishedWorkouts() {
  const {drafts} = useServices();
  return useDraftKeys(isWorkoutDraftKey).map((key) => drafts.get(key).about);
}
