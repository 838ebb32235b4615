import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../../assets/styles/index.js';
import {Button, Card, Row, Text} from '../../../../components/index.js';
import {useProgrammeWords} from '../../../../hooks/useProgrammeWords.js';
import {problemAt, useEditor} from '../context.js';
import {useReveal} from '../Scroller.js';
import NameField from '../workout/NameField.js';
import Weekdays from '../workout/Weekdays.js';
import WorkoutMenu from '../workout/WorkoutMenu.js';

export default function DaysCard({group, place, asksName}) {
  const {t} = useTranslation();
  const words = useProgrammeWords();
  const {openSheet} = useEditor();
  const ref = useReveal(place?.itemKey ? null : place);
  return (
    <View ref={ref} collapsable={false}>
      <Card>
        {asksName && <NameField group={group} place={place} />}
        <Weekdays
          groupKey={group.key}
          weekdays={group.weekdays}
          error={problemAt(place, 'weekdays')}
        />
        <Row gap={null} style={styles.weeks}>
          <Text variant="small" tone="muted" style={styles.summary}>
            {words.howOften(group)}
          </Text>
          <Button
            variant="clear"
            small
            title={t('programmes.workout.chooseWeeks')}
            onPress={() => openSheet('workout', {groupKey: group.key})}
          />
          <WorkoutMenu group={group} />
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  weeks: {marginVertical: -10, marginRight: -space.md},
  summary: {flex: 1},
});
