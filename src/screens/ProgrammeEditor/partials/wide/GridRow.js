import isEqual from 'lodash/isEqual.js';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {sideText} from '../../../../../domain/doseText.js';
import {isInWeek} from '../../../../../domain/programmes/plan.js';
import {targetsIn} from '../../../../../domain/programmes/weekly.js';
import {makeStyles} from '../../../../assets/styles/index.js';
import {Text, Touchable} from '../../../../components/index.js';
import {useEditor, useSelectedWeek} from '../context.js';
import DoseEditor from '../item/DoseEditor.js';
import DragHandle from '../item/DragHandle.js';
import LastLogged from '../item/LastLogged.js';
import {useDoseText} from '../item/useDoseText.js';
import {NAME_WIDTH} from './layout.js';

/** Lets a narrow cell wrap between the parts of a dose, but not inside one. */
const keepPartsTogether = (doseText) =>
  doseText
    .split(' · ')
    .map((part) => part.replaceAll(' ', '\u00a0'))
    .join(' · ');

function Cell({item, published, week, isOff, isOpen, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const doseText = useDoseText();
  const {thisWeek} = useEditor();
  const targets = targetsIn(item, week);
  const dose = doseText(targets);

  if (isOff || week < thisWeek) {
    return (
      <View style={[styles.cell, styles.fixed]}>
        <Text variant="small" tone="muted">
          {isOff || published === null ? '–' : keepPartsTogether(dose)}
        </Text>
      </View>
    );
  }
  const isChanged =
    published !== undefined &&
    !isEqual(published && targetsIn(published, week), targets);
  return (
    <Touchable
      label={t(`programmes.week.${isChanged ? 'changedCell' : 'cell'}`, {
        name: item.name,
        week,
        dose,
      })}
      aria-expanded={isOpen}
      onPress={onPress}
      style={[styles.cell, isChanged && styles.changed, isOpen && styles.open]}
    >
      <Text variant={isChanged ? 'label' : 'small'}>
        {keepPartsTogether(dose)}
      </Text>
    </Touchable>
  );
}

/**
 * `published` is the item as the client has it: null if it is new to them, and
 * undefined if the whole programme is. `open` is {group, place} or false.
 */
export default memo(function GridRow({
  groupKey,
  weekNumbers,
  shownWeeks,
  item,
  index,
  published,
  last,
  open,
}) {
  const styles = useStyles();
  const {goTo} = useEditor();
  const openWeek = useSelectedWeek(open.place, weekNumbers);
  const toggle = (isOpen, week) =>
    goTo(
      isOpen
        ? {groupKey}
        : {groupKey, itemKey: item.key, week, scrollIntoView: true},
    );

  return (
    <View style={styles.item}>
      <View style={styles.row}>
        <DragHandle groupKey={groupKey} index={index} name={item.name} />
        <Touchable
          aria-expanded={Boolean(open)}
          onPress={() => toggle(open, openWeek)}
          style={styles.name}
          shadeStyle={styles.pressOverlay}
        >
          <Text variant="label">
            {item.name}
            {item.side && (
              <Text
                variant="small"
                tone="muted"
              >{` · ${keepPartsTogether(sideText(item.side))}`}</Text>
            )}
          </Text>
          <LastLogged last={last} brief />
        </Touchable>
        {shownWeeks.map((week) => {
          const isOpen = Boolean(open) && week === openWeek;
          return (
            <Cell
              key={week}
              {...{item, published, week, isOpen}}
              isOff={!isInWeek({weekNumbers}, week)}
              onPress={() => toggle(isOpen, week)}
            />
          );
        })}
      </View>
      {open && (
        <View style={styles.editor}>
          <DoseEditor {...open} item={item} week={openWeek} />
        </View>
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
  row: {flexDirection: 'row'},
  name: {
    width: NAME_WIDTH - sizes.target,
    justifyContent: 'center',
    paddingVertical: 6,
    paddingRight: space.sm,
  },
  cell: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 6,
  },
  pressOverlay: {left: -sizes.target},
  fixed: {backgroundColor: colors.subtle},
  changed: {backgroundColor: colors.warningFill},
  open: {boxShadow: `inset 0 0 0 2px ${colors.accent}`},
  editor: {
    paddingTop: space.md,
    backgroundColor: colors.subtle,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
