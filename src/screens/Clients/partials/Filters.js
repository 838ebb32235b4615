import {mdiMenuDown} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {STAGES, STATUSES} from '../../../../domain/clients/schema.js';
import {Chip, Menu, Row} from '../../../components/index.js';

export default function Filters({status, stage, counts, searching, onChange}) {
  const {t} = useTranslation();
  const stageName = (value) => value && t(`common.stages.${value}`);

  // The archive only grows, so its size matters only as a number of matches.
  function titleOf(value) {
    const name = t(`clients.statuses.${value}`);
    const counted = counts[value] > 0 && (searching || value !== 'archived');
    return counted ? `${name} ${counts[value]}` : name;
  }

  return (
    <Row wrap role="group" aria-label={t('clients.filters')} style={styles.row}>
      {STATUSES.map((value) => (
        <Chip
          key={value}
          title={titleOf(value)}
          selected={value === status}
          onPress={() => onChange({status: value})}
        />
      ))}
      <Menu
        label={t('clients.stage')}
        items={[undefined, ...STAGES].map((value) => ({
          title: stageName(value) ?? t('clients.allStages'),
          selected: value === stage,
          onPress: () => onChange({stage: value}),
        }))}
        trigger={(open) => (
          <Chip
            title={stageName(stage) ?? t('clients.stage')}
            selected={Boolean(stage)}
            iconRight={mdiMenuDown}
            aria-haspopup="menu"
            onPress={open}
          />
        )}
      />
    </Row>
  );
}

const styles = StyleSheet.create({row: {columnGap: 6, rowGap: 0}});
