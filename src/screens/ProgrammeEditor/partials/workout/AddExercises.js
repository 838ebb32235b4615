import {mdiPlus} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {space} from '../../../../assets/styles/index.js';
import {Button, Field, Row} from '../../../../components/index.js';
import {problemAt, useEditor} from '../context.js';

/** A workout's last row. Children stand at its far end. */
export default function AddExercises({groupKey, place, children}) {
  const {t} = useTranslation();
  const {goTo, openSheet} = useEditor();
  const problem = problemAt(place, 'items');

  function pick() {
    goTo({groupKey});
    openSheet('exercises', {groupKey});
  }

  return (
    <>
      <Row spread wrap style={styles.row}>
        <Button
          variant="clear"
          small
          icon={mdiPlus}
          title={t('programmes.library.addExercises')}
          onPress={pick}
        />
        {children}
      </Row>
      {problem && <Field error={problem} style={styles.problem} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {padding: 2},
  problem: {paddingHorizontal: space.lg, paddingBottom: space.md},
});
