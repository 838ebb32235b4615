import {mdiDragVertical} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet} from 'react-native';
import {useReorderableDrag} from 'react-native-reorderable-list';
import {moveItem} from '../../../../../domain/programmes/editing.js';
import {sizes} from '../../../../assets/styles/index.js';
import {Icon, Touchable} from '../../../../components/index.js';
import {useEditor} from '../context.js';

const MOVES = {ArrowUp: -1, ArrowDown: 1};

/** Moves its item by a drag, the arrow keys or a screen reader's actions. */
export default function DragHandle({groupKey, index, name}) {
  const {t} = useTranslation();
  const drag = useReorderableDrag();
  const {editGroup} = useEditor();
  const move = (way) =>
    editGroup(groupKey, (group) => moveItem(group, index, index + MOVES[way]));

  function onKeyDown(event) {
    if (!MOVES[event.key]) return;
    event.preventDefault();
    move(event.key);
  }

  return (
    <Touchable
      label={t('programmes.item.reorder', {name})}
      aria-keyshortcuts="ArrowUp ArrowDown"
      accessibilityActions={Object.keys(MOVES).map((way) => ({
        name: way,
        label: t(`programmes.item.${way}`),
      }))}
      onAccessibilityAction={({nativeEvent}) => move(nativeEvent.actionName)}
      onKeyDown={onKeyDown}
      delayPressIn={0}
      // A drag begun by Enter or the space bar would have no pointer to end it.
      onPressIn={(event) => !event.key && drag()}
      style={styles.handle}
    >
      <Icon path={mdiDragVertical} size={22} tone="outline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.target,
    minHeight: sizes.target,
    ...Platform.select({web: {touchAction: 'none', cursor: 'grab'}}),
  },
});
