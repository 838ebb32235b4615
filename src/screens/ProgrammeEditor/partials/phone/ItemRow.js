import {mdiChevronDown, mdiChevronUp} from '@mdi/js';
import {memo} from 'react';
import {View} from 'react-native';
import {itemInWeek} from '../../../../../domain/doses.js';
import {makeStyles} from '../../../../assets/styles/index.js';
import ExerciseThumb from '../../../../components/ExerciseThumb/index.js';
import {Icon, Row, Text, Touchable} from '../../../../components/index.js';
import {useEditor, useSelectedWeek} from '../context.js';
import DoseEditor from '../item/DoseEditor.js';
import DragHandle from '../item/DragHandle.js';
import LastLogged from '../item/LastLogged.js';
import {useDoseText} from '../item/useDoseText.js';

/** `open` is {group, place} for the row that shows its fields, and false for the others. */
export default memo(function ItemRow({
  groupKey,
  weekNumbers,
  item,
  index,
  last,
  open,
}) {
  const styles = useStyles();
  const doseText = useDoseText();
  const {exercises, goTo} = useEditor();
  const week = useSelectedWeek(open.place, weekNumbers);

  return (
    <View style={styles.item}>
      <Row gap={null}>
        <DragHandle groupKey={groupKey} index={index} name={item.name} />
        <Touchable
          aria-expanded={Boolean(open)}
          onPress={() =>
            goTo({
              groupKey,
              itemKey: open ? null : item.key,
              scrollIntoView: true,
            })
          }
          style={styles.summary}
          shadeStyle={styles.pressOverlay}
        >
          <ExerciseThumb exercise={exercises[item.exerciseId] ?? item} />
          <View style={styles.texts}>
            <Text variant="strong">{item.name}</Text>
            <Text variant="small" tone="muted">
              {doseText(itemInWeek(item, week))}
            </Text>
            {!open && <LastLogged last={last} brief />}
          </View>
          <Icon
            path={open ? mdiChevronUp : mdiChevronDown}
            size={22}
            tone="muted"
          />
        </Touchable>
      </Row>
      {open && (
        <DoseEditor {...open} item={item} week={week}>
          <LastLogged last={last} />
        </DoseEditor>
      )}
    </View>
  );
});

const useStyles = makeStyles(({colors, sizes, space}) => ({
  item: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
    paddingVertical: space.md,
    paddingRight: space.md,
  },
  pressOverlay: {left: -sizes.target},
  texts: {flex: 1},
}));
