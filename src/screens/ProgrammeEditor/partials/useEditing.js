import keyBy from 'lodash/keyBy.js';
import {useMemo, useState} from 'react';
import {
  changeGroup,
  changeItem,
} from '../../../../domain/programmes/editing.js';
import {withKey} from '../../../../domain/programmes/plan.js';
import {useListExercisesQuery} from '../../../store/exercises/api.js';
import {useHistory} from './useHistory.js';

function placeOf(exerciseId, {groups}) {
  for (const {key, items} of groups) {
    const item = items.find((other) => other.exerciseId === exerciseId);
    if (item) return {groupKey: key, itemKey: item.key, reveal: true};
  }
  return {};
}

/**
 * What is open, and the EditorContext's value. A `place` is {groupKey, itemKey,
 * week, reveal}; one that a save was stopped at also has a `field` and a `message`.
 */
export function useEditing(work, exerciseId) {
  const {plan, client, weeks, thisWeek, nowWeek, publishedPlan} = work;
  const {edit, ...history} = useHistory(work);
  const [place, goTo] = useState(() => placeOf(exerciseId, plan));
  const [sheet, setSheet] = useState(null);
  const library = useListExercisesQuery().currentData;

  const editor = useMemo(() => {
    function editPlan(change, options) {
      goTo((open) =>
        open.message ? {...open, message: undefined, reveal: false} : open,
      );
      edit(change, options);
    }
    function editGroup(groupKey, change, options) {
      goTo((open) => (open.groupKey === groupKey ? open : {groupKey}));
      editPlan((current) => changeGroup(current, groupKey, change), options);
    }
    return {
      client,
      exercises: keyBy(library, 'id'),
      weeks,
      thisWeek,
      nowWeek,
      publishedPlan,
      goTo,
      editPlan,
      editGroup,
      editItem: (groupKey, key, change, options) =>
        editGroup(groupKey, (group) => changeItem(group, key, change), options),
      openSheet: (name, about) => setSheet({name, ...about}),
      closeSheet: () => setSheet(null),
    };
  }, [client, edit, library, nowWeek, publishedPlan, thisWeek, weeks]);

  const group = withKey(plan.groups, place.groupKey) ?? plan.groups[0];
  return {editor, history, place, group, sheet};
}
