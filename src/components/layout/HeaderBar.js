import {mdiChevronLeft, mdiClose} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles} from '../../assets/styles/index.js';
import {useHardwareBack} from '../../hooks/useHardwareBack.js';
import {usePlacement} from '../../hooks/usePlacement.js';
import {useWide} from '../../hooks/useWide.js';
import {GroundContext} from '../common/ground.js';
import IconButton from '../common/IconButton.js';
import Text from '../common/Text.js';

const BLUE = {inHeader: true, onBrand: true};
const WHITE = {inHeader: true};
const NAV_ICONS = {back: mdiChevronLeft, close: mdiClose};
// The header doesn't scroll, so at full scale it would crowd out the content.
const MAX_FONT_SCALE = 1.4;

/**
 * Blue on phones and white when wide; buttons and text inside dress to suit.
 * `nav` is 'back', 'close' or 'none'. A tab has none, and a large title.
 */
export default function HeaderBar({
  title,
  subtitle,
  nav,
  onBack,
  leading,
  actions,
  below,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const wide = useWide();
  const {top} = useSafeAreaInsets();
  const {kind} = usePlacement();
  const way = nav ?? (kind === 'detail' ? 'back' : 'none');
  const inPane = kind === 'pane';
  useHardwareBack(onBack);

  return (
    <GroundContext value={wide ? WHITE : BLUE}>
      <View
        style={[
          styles.bar,
          wide && (inPane ? styles.pane : styles.white),
          {paddingTop: top},
        ]}
      >
        <View style={[styles.line, wide && styles.wideLine]}>
          {way !== 'none' && (
            <IconButton
              icon={NAV_ICONS[way]}
              size={28}
              label={t(`common.${way}`)}
              onPress={onBack ?? navigation.goBack}
              style={styles.nav}
            />
          )}
          {leading}
          <View style={styles.titles}>
            {Boolean(title) && (
              <Text
                variant={wide || way === 'none' ? 'title' : 'heading'}
                heading={1}
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {title}
              </Text>
            )}
            {Boolean(subtitle) && (
              <Text
                variant="small"
                tone={wide ? 'muted' : undefined}
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {subtitle}
              </Text>
            )}
          </View>
          {actions && <View style={styles.actions}>{actions}</View>}
        </View>
        {below && (
          <View style={[styles.below, inPane && styles.paneBelow]}>
            {below}
          </View>
        )}
      </View>
    </GroundContext>
  );
}

const useStyles = makeStyles(({colors, sizes, space}) => ({
  bar: {backgroundColor: colors.brand, paddingHorizontal: space.lg},
  white: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.line,
    paddingHorizontal: sizes.wideMargin,
  },
  pane: {backgroundColor: colors.canvas},
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 68,
    paddingVertical: space.md,
  },
  wideLine: {minHeight: 80},
  nav: {marginHorizontal: -space.sm},
  titles: {flex: 1},
  actions: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  below: {paddingBottom: space.md},
  paneBelow: {marginTop: -space.sm, paddingBottom: 0},
}));
