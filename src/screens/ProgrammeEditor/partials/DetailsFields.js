import {mdiCalendarArrowRight} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {addDays} from '../../../../domain/dates.js';
import {LIMITS} from '../../../../domain/limits.js';
import {lastDayOf} from '../../../../domain/schedule.js';
import {
  DateField,
  Row,
  Stepper,
  Tag,
  TextField,
} from '../../../components/index.js';
import {useListProgrammesQuery} from '../../../store/programmes/api.js';
import {problemAt, useEditor} from './context.js';

export default function DetailsFields({
  work: {id, clientId, plan, today},
  place,
}) {
  const {t} = useTranslation();
  const {editPlan} = useEditor();
  const running = useListProgrammesQuery(clientId).currentData?.find(
    (other) =>
      other.status === 'published' &&
      other.id !== id &&
      lastDayOf(other) >= today,
  );
  const dayAfter = running && addDays(lastDayOf(running), 1);

  const bind = (field) => ({
    label: t(`programmes.details.${field}`),
    value: plan[field],
    error: problemAt(place, field),
    style: styles[field],
    onChange: (value) =>
      editPlan((current) => ({...current, [field]: value}), {typing: field}),
  });
  const startDateField = bind('startDate');

  // The week grid needs a valid startDate, so invalid input reverts the field.
  function changeStartDate(date) {
    if (date) startDateField.onChange(date);
  }

  return (
    <>
      <Row wrap top gap="md">
        <TextField selectTextOnFocus {...bind('title')} />
        <DateField {...startDateField} onChange={changeStartDate} />
        <Stepper min={1} max={LIMITS.weeks} {...bind('weeks')} />
      </Row>
      {dayAfter && plan.startDate !== dayAfter && (
        <Row style={styles.shortcut}>
          <Tag
            tone="info"
            icon={mdiCalendarArrowRight}
            title={t('programmes.details.follow', {title: running.title})}
            onPress={() => changeStartDate(dayAfter)}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: {flexGrow: 6, flexBasis: 240},
  startDate: {flexGrow: 1, flexBasis: 160},
  weeks: {flexGrow: 1},
  shortcut: {marginVertical: -10},
});
