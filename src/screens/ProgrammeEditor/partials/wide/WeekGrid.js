import {mdiTrendingUp} from '@mdi/js';
import clamp from 'lodash/clamp.js';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {originsOf} from '../../../../../domain/programmes/plan.js';
import {lastLoggedOf} from '../../../../../domain/programmes/readiness.js';
import {weeksFrom} from '../../../../../domain/programmes/weekly.js';
import {Button} from '../../../../components/index.js';
import {useEditor, useFirstWeek} from '../context.js';
import AddExercises from '../workout/AddExercises.js';
import ItemList from '../workout/ItemList.js';
import GridHead from './GridHead.js';
import GridRow from './GridRow.js';
import WeekPager from './WeekPager.js';

/** The visible weeks. They start one before the first editable week, and move to include a new `openWeek`. */
function useShownWeeks(weekNumbers, columns, openWeek) {
  const {weeks} = useEditor();
  const firstEditableWeek = useFirstWeek(weekNumbers);
  const [view, setView] = useState({first: null, openWeek: undefined});
  const first = clamp(
    view.first ?? firstEditableWeek - 1,
    1,
    Math.max(1, weeks - columns + 1),
  );
  const last = Math.min(first + columns - 1, weeks);
  if (openWeek && openWeek !== view.openWeek) {
    setView({first: clamp(first, openWeek - columns + 1, openWeek), openWeek});
  }
  return [
    useMemo(() => weeksFrom(first, last), [first, last]),
    (pages) => setView({...view, first: first + pages * columns}),
  ];
}

export default function WeekGrid({group, publishedItems, place, columns}) {
  const {t} = useTranslation();
  const {client, weeks, openSheet} = useEditor();
  const [shownWeeks, turn] = useShownWeeks(
    group.weekNumbers,
    columns,
    place?.week,
  );
  const origins = publishedItems && originsOf(group.items, publishedItems);
  const {key: groupKey, weekNumbers} = group;

  if (group.items.length === 0)
    return <AddExercises groupKey={groupKey} place={place} />;
  return (
    <View>
      <GridHead shownWeeks={shownWeeks} />
      <ItemList
        group={group}
        renderItem={({item, index}) => (
          <GridRow
            {...{groupKey, weekNumbers, shownWeeks, item, index}}
            published={origins && (origins[index] ?? null)}
            last={lastLoggedOf(item, group, client.lastLogged)}
            open={place?.itemKey === item.key && {group, place}}
          />
        )}
      />
      <AddExercises groupKey={groupKey} place={place}>
        {weeks > columns && <WeekPager shownWeeks={shownWeeks} onTurn={turn} />}
        <Button
          variant="clear"
          small
          icon={mdiTrendingUp}
          title={t('programmes.progression.title')}
          onPress={() => openSheet('progression', {groupKey})}
        />
      </AddExercises>
    </View>
  );
}
