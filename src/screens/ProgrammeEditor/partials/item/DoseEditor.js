import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {itemInWeek, MEASURE_FIELDS} from '../../../../../domain/doses.js';
import {withKey} from '../../../../../domain/programmes/plan.js';
import {setTargets} from '../../../../../domain/programmes/weekly.js';
import {sizes, space} from '../../../../assets/styles/index.js';
import {Row} from '../../../../components/index.js';
import {useWide} from '../../../../hooks/index.js';
import {problemAt, useEditor, useFirstWeek} from '../context.js';
import {useReveal} from '../Scroller.js';
import DoseTags from './DoseTags.js';
import ItemDetails from './ItemDetails.js';
import ItemMenu from './ItemMenu.js';
import TargetStepper from './TargetStepper.js';
import WeekScope from './WeekScope.js';

const TIMINGS = ['holdSeconds', 'restSeconds'];

const amountFields = (dose) =>
  Object.entries(MEASURE_FIELDS)
    .filter(
      ([measure, {target}]) => measure === dose.measure || dose[target] != null,
    )
    .map(([, {target}]) => target);

/** One item's dose in one week. Changes reach later weeks too, unless told not to. */
export default function DoseEditor({group, item, place, week, children}) {
  const wide = useWide();
  const {editItem, publishedPlan} = useEditor();
  const firstWeek = useFirstWeek(group.weekNumbers);
  const ref = useReveal(place);
  const [only, setOnly] = useState(false);
  const [isUnfolded, setIsUnfolded] = useState(false);
  const showsAll = wide || isUnfolded || Boolean(place.field);
  const dose = itemInWeek(item, week);
  const publishedItems =
    withKey(publishedPlan?.groups ?? [], group.key)?.items ?? [];
  const isPublished = publishedItems.some(
    ({exerciseId}) => exerciseId === item.exerciseId,
  );
  // An unpublished item has no past weeks to preserve, so its first dose applies from week 1.
  const isFirstDose = !isPublished && !only && week === firstWeek;
  const scope = {week: isFirstDose ? 1 : week, only};

  const editing = (apply) => (fields, isTyping) =>
    editItem(group.key, item.key, (current) => apply(current, fields), {
      typing:
        isTyping && [group.key, item.key, week, Object.keys(fields)].join(),
    });
  const setDose = editing((current, fields) =>
    setTargets(current, fields, scope),
  );
  const setFields = editing((current, fields) => ({...current, ...fields}));

  const fields = [
    'sets',
    ...amountFields(dose),
    'targetLoadKg',
    ...(showsAll ? TIMINGS : []),
  ];
  const tags = (
    <DoseTags
      groupKey={group.key}
      item={item}
      week={week}
      onUnfold={showsAll ? null : () => setIsUnfolded(true)}
    />
  );

  return (
    <View
      ref={ref}
      role="group"
      aria-label={item.name}
      collapsable={false}
      style={styles.editor}
    >
      <View key={week} style={styles.fields}>
        {fields.map((field) => (
          <TargetStepper
            key={field}
            field={field}
            dose={dose}
            error={problemAt(place, field)}
            onChange={setDose}
            style={[styles.stepper, wide && styles.wideStepper]}
          />
        ))}
      </View>
      {showsAll && (
        <ItemDetails
          dose={dose}
          place={place}
          setDose={setDose}
          setFields={setFields}
        />
      )}
      {!wide && tags}
      {children}
      <Row gap="xs" style={styles.foot}>
        <WeekScope
          place={place}
          firstWeek={firstWeek}
          week={week}
          only={only}
          onOnly={setOnly}
        >
          {wide && tags}
        </WeekScope>
        <ItemMenu group={group} item={item} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {paddingHorizontal: sizes.cardPadding, paddingBottom: space.xs},
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    rowGap: space.sm,
  },
  stepper: {flexGrow: 1, flexBasis: 0},
  wideStepper: {maxWidth: 200},
  foot: {marginHorizontal: -space.md, marginTop: space.xs},
});
