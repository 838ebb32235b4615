import {mdiCheck, mdiDotsVertical} from '@mdi/js';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View, useWindowDimensions} from 'react-native';
import {makeStyles, sizes, space} from '../../assets/styles/index.js';
import {useToast} from '../../hooks/useOverlays.js';
import {useWide} from '../../hooks/useWide.js';
import {useGround} from '../common/ground.js';
import Icon from '../common/Icon.js';
import IconButton from '../common/IconButton.js';
import Text from '../common/Text.js';
import Touchable from '../common/Touchable.js';
import Layer from './Layer.js';
import Sheet from './Sheet.js';

const WIDTH = 264;

function Items({items, onChoose, style}) {
  const styles = useStyles();
  return (
    <View role="menu" style={style}>
      {items.map((item, index) => (
        <Touchable
          key={index}
          role="menuitem"
          aria-current={item.selected || undefined}
          disabled={item.disabled}
          onPress={() => onChoose(item)}
          style={styles.item}
        >
          {item.icon && (
            <Icon
              path={item.icon}
              size={22}
              tone={item.danger ? 'bad' : 'muted'}
            />
          )}
          <Text tone={item.danger ? 'bad' : 'ink'} style={styles.title}>
            {item.title}
          </Text>
          {item.selected && <Icon path={mdiCheck} size={20} tone="accent" />}
        </Touchable>
      ))}
    </View>
  );
}

/** Under its anchor if there is room, and always inside the window. */
function placeBeside(anchor, count, window) {
  const height = Math.min(
    count * sizes.control + space.lg,
    window.height - space.xxl,
  );
  const below = anchor.y + anchor.height + space.xs;
  return {
    left: Math.max(space.lg, anchor.x + anchor.width - WIDTH),
    top: Math.min(below, window.height - height - space.lg),
    maxHeight: window.height - space.xxl,
  };
}

/**
 * `items` are `{title, icon, onPress, danger, selected, disabled}`; falsy ones
 * are left out. It opens from a ⋮ button, or from `trigger(open)`.
 */
export default function Menu({items, label, trigger}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const toast = useToast();
  const wide = useWide();
  const window = useWindowDimensions();
  const {inHeader} = useGround();
  const anchorRef = useRef(null);
  const [isOpen, setOpen] = useState(false);
  const [anchor, setAnchor] = useState(null);
  const name = label ?? t('common.more');
  const shown = items.filter(Boolean);
  const open = () => setOpen(true);

  function close() {
    setOpen(false);
    setAnchor(null);
  }

  // Rotating or resizing the window moves the trigger.
  useEffect(() => {
    if (isOpen && wide)
      anchorRef.current.measureInWindow((x, y, width, height) =>
        setAnchor({x, y, width, height}),
      );
  }, [isOpen, wide, window.width]);

  async function choose(item) {
    close();
    try {
      await item.onPress();
    } catch (error) {
      toast.error(error);
    }
  }

  return (
    <View
      ref={anchorRef}
      collapsable={false}
      style={inHeader && !trigger && styles.atEdge}
    >
      {trigger ? (
        trigger(open)
      ) : (
        <IconButton
          icon={mdiDotsVertical}
          label={name}
          aria-haspopup="menu"
          onPress={open}
        />
      )}
      {isOpen && wide && anchor && (
        <Layer label={name} onClose={close}>
          <ScrollView
            style={[styles.popover, placeBeside(anchor, shown.length, window)]}
          >
            <Items items={shown} onChoose={choose} />
          </ScrollView>
        </Layer>
      )}
      {isOpen && !wide && (
        <Sheet title={name} onClose={close}>
          <Items items={shown} onChoose={choose} style={styles.edgeToEdge} />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors, radius}) => ({
  atEdge: {marginRight: -space.sm},
  popover: {
    position: 'absolute',
    width: WIDTH,
    paddingVertical: space.sm - 1,
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderRadius: radius.card,
    borderWidth: 1,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  edgeToEdge: {marginHorizontal: -space.lg},
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
  },
  title: {flex: 1},
}));
