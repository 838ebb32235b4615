import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {itemInWeek, MEASURE_FIELDS} from '../../../../../domain/doses.js';
import {withKey} from '../../../../../domain/programmes/plan.js';
import {
  progress,
  progressionSchema,
  progressionsOf,
  startOf,
} from '../../../../../domain/programmes/progression.js';
import {
  Button,
  ChipGroup,
  Notice,
  Row,
  SelectField,
  Sheet,
  Stepper,
} from '../../../../components/index.js';
import {useForm, useFormat} from '../../../../hooks/index.js';
import {useEditor, useFirstWeek} from '../context.js';
import ProgressionPreview from './ProgressionPreview.js';
import {steppingOf} from './TargetStepper.js';

const fieldsOf = ({measure}) => [
  MEASURE_FIELDS[measure].target,
  'targetLoadKg',
  'sets',
  'holdSeconds',
];

/** The progression that the item follows, or else a gentle one. */
function suggestion(item, span, chosenField) {
  const current = progressionsOf(item, span)?.find(({field}) =>
    chosenField ? field === chosenField : fieldsOf(item).includes(field),
  );
  const isLoaded = itemInWeek(item, span.week).targetLoadKg > 0;
  const field = chosenField ?? (isLoaded ? 'targetLoadKg' : fieldsOf(item)[0]);
  return (
    current ?? {
      field,
      by: steppingOf(field, span.units).step,
      every: 1,
      upTo: null,
    }
  );
}

export default function ProgressionSheet({group, itemKey, week: fromWeek}) {
  const {t} = useTranslation();
  const {units} = useFormat();
  const {weeks, editItem, closeSheet} = useEditor();
  const firstWeek = useFirstWeek(group.weekNumbers);
  const [chosen, setChosen] = useState({itemKey});
  const item = withKey(group.items, chosen.itemKey) ?? group.items[0];
  const span = {week: fromWeek ?? firstWeek, weeks, units};
  const values = suggestion(item, span, chosen.field);
  const schema = progressionSchema(item, values.field, span);
  const form = useForm({
    schema,
    values,
    onSubmit(progression) {
      editItem(group.key, item.key, (current) =>
        progress(current, progression, span),
      );
      closeSheet();
    },
  });
  const typed = schema.safeParse(useWatch({control: form.control})).data;
  const bind = (name) => ({
    form,
    name,
    label: t(`programmes.progression.${name}`),
    style: styles.stepper,
  });
  const stepping = steppingOf(values.field, units);
  const hasRoom = span.week < weeks;

  return (
    <Sheet
      title={t('programmes.progression.title')}
      subtitle={t('programmes.progression.from', {
        name: itemKey ? item.name : group.name,
        week: span.week,
      })}
      onClose={closeSheet}
      footer={
        <Button
          title={t('programmes.progression.fill')}
          disabled={!hasRoom}
          onPress={form.submit}
        />
      }
    >
      {!hasRoom && <Notice message={t('programmes.progression.lastWeek')} />}
      {!itemKey && (
        <SelectField
          label={t('programmes.item.exercise')}
          options={group.items.map(({key, name}) => ({
            value: key,
            label: name,
          }))}
          value={item.key}
          onChange={(key) => setChosen({itemKey: key})}
        />
      )}
      <ChipGroup
        label={t('programmes.progression.field')}
        options={fieldsOf(item).map((value) => ({
          value,
          label: t(`programmes.targets.${value}`, {units}),
        }))}
        value={values.field}
        onChange={(field) => setChosen({itemKey: item.key, field})}
      />
      <Row wrap top>
        <Stepper {...stepping} min={0} {...bind('by')} />
        <Stepper min={1} max={weeks} {...bind('every')} />
        <Stepper
          {...stepping}
          min={startOf(item, values.field, span)}
          placeholder="–"
          {...bind('upTo')}
        />
      </Row>
      <ProgressionPreview
        item={typed ? progress(item, typed, span) : item}
        {...span}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({stepper: {flexGrow: 1, flexBasis: 104}});
