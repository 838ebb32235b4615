import {
  mdiMinusCircleOutline,
  mdiPencilOutline,
  mdiPlusCircleOutline,
} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {sizes, space} from '../../assets/styles/index.js';
import {useProgrammeWords} from '../../hooks/useProgrammeWords.js';
import {Icon, Text} from '../index.js';
import BeforeAfter from './BeforeAfter.js';
import DoseChange from './DoseChange.js';

const ICONS = {
  added: {path: mdiPlusCircleOutline, tone: 'good'},
  changed: {path: mdiPencilOutline, tone: 'warning'},
  removed: {path: mdiMinusCircleOutline, tone: 'bad'},
};

function Detail({change}) {
  const {t} = useTranslation();
  const words = useProgrammeWords();
  const {type, subject, before, after} = change;
  if (change.spans) return <DoseChange change={change} />;
  if (after === undefined) {
    return (
      <Text variant="small" tone="muted">
        {t(`programmes.changes.${type}`)}
      </Text>
    );
  }
  const asText = (text) => text || t('programmes.changes.none');
  const inWords =
    subject === 'startDate' ? words.date : (words[subject] ?? asText);
  return <BeforeAfter before={inWords(before)} after={inWords(after)} />;
}

export default function ChangeRow({change}) {
  const {t} = useTranslation();
  const {type, subject, name, workout} = change;
  return (
    <View style={styles.row}>
      <Icon {...ICONS[type]} size={22} />
      <View style={styles.texts}>
        <Text variant="strong">
          {t(`programmes.subjects.${subject}`, {
            name,
            workoutName: workout?.name,
          })}
        </Text>
        <Detail change={change} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.sm + 2,
    paddingHorizontal: sizes.cardPadding,
    paddingVertical: space.md,
  },
  texts: {flex: 1},
});
