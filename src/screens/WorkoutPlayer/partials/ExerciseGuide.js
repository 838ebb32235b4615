import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getFirstName} from '../../../../domain/names.js';
import {makeStyles} from '../../../assets/styles/index.js';
import {Row, Text} from '../../../components/index.js';
import {useFormat} from '../../../hooks/index.js';
import ReadAloud from './ReadAloud.js';

/** An exercise's name and dose, the professional's own note, then its instructions. */
export default function ExerciseGuide({exercise, authorName}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const {name, notes, instructions} = exercise;
  const dose = format.plainDose(exercise);
  const amounts = format.plainDose({...exercise, resistance: null, side: null});
  const from = authorName
    ? t('today.player.from', {name: getFirstName(authorName)})
    : t('today.player.fromTeam');
  const spoken = [
    name,
    dose.replaceAll(' ·', ','),
    notes && `${from} ${notes}`,
    instructions,
  ];

  return (
    <>
      <Row>
        <View style={styles.titles}>
          <Text variant="title" heading={2}>
            {name}
          </Text>
          <Text>
            {amounts}
            <Text weight="semibold">{dose.slice(amounts.length)}</Text>
          </Text>
        </View>
        <ReadAloud text={spoken.filter(Boolean).join('.\n')} />
      </Row>
      {Boolean(notes) && (
        <View style={styles.note}>
          <Text tone="link">
            <Text weight="semibold">{from}</Text> {notes}
          </Text>
        </View>
      )}
      {Boolean(instructions) && <Text>{instructions}</Text>}
    </>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  titles: {flex: 1},
  note: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm + 2,
    backgroundColor: colors.tint,
    borderRadius: radius.control,
  },
}));
