import {mdiMenuDown} from '@mdi/js';
import upperFirst from 'lodash/upperFirst.js';
import {useTranslation} from 'react-i18next';
import {MEASURES} from '../../../../domain/exercises/schema.js';
import {equipmentOf} from '../../../../domain/exercises/search.js';
import {Chip, Menu, Row, Text} from '../../../components/index.js';

function Filter({label, anyLabel, value, values, titleOf, onChange}) {
  const items = [null, ...values].map((option) => ({
    title: option ? titleOf(option) : anyLabel,
    selected: option === value,
    onPress: () => onChange(option),
  }));
  return (
    <Menu
      label={label}
      items={items}
      trigger={(open) => (
        <Chip
          title={value ? titleOf(value) : label}
          selected={Boolean(value)}
          iconRight={mdiMenuDown}
          onPress={open}
        />
      )}
    />
  );
}

export default function Filters({exercises, count, filters, onChange}) {
  const {t} = useTranslation();
  return (
    <Row wrap spread>
      <Row wrap>
        <Filter
          label={t('exercises.fields.measure')}
          anyLabel={t('exercises.anyMeasure')}
          value={filters.measure}
          values={MEASURES}
          titleOf={(measure) => t(`common.measures.${measure}`)}
          onChange={(measure) => onChange({...filters, measure})}
        />
        <Filter
          label={t('exercises.fields.equipment')}
          anyLabel={t('exercises.anyEquipment')}
          value={filters.equipment}
          values={equipmentOf(exercises)}
          titleOf={upperFirst}
          onChange={(equipment) => onChange({...filters, equipment})}
        />
      </Row>
      <Text variant="small" tone="muted" aria-live="polite">
        {t('exercises.count', {count})}
      </Text>
    </Row>
  );
}
