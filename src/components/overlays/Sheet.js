import {mdiClose} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../assets/styles/index.js';
import {useConfirmDiscard} from '../../hooks/useOverlays.js';
import ButtonRow from '../common/ButtonRow.js';
import IconButton from '../common/IconButton.js';
import Titles from '../common/Titles.js';
import Layer from './Layer.js';
import {OverlayHost} from './OverlayProvider.js';
import Panel from './Panel.js';
import SheetScroll from './SheetScroll.js';

/**
 * A bottom sheet on phones and a dialog when wide. Its children are mounted
 * only while it is visible. While `unsaved`, closing asks first. With
 * `scroll={false}` it is tall and unpadded, for a list of its own.
 */
export default function Sheet({
  visible = true,
  title,
  subtitle,
  onClose,
  unsaved,
  footer,
  scroll = true,
  width,
  children,
}) {
  const {t} = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  if (!visible) return null;

  function close() {
    if (unsaved) confirmDiscard().then((agreed) => agreed && onClose());
    else onClose();
  }

  return (
    <Layer dim label={title} onClose={close}>
      <Panel width={width} tall={!scroll}>
        <View style={styles.head}>
          <Titles
            variant="heading"
            heading={2}
            title={title}
            subtitle={subtitle}
          />
          <IconButton
            icon={mdiClose}
            tone="muted"
            label={t('common.close')}
            onPress={close}
          />
        </View>
        {scroll ? (
          <SheetScroll>{children}</SheetScroll>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <ButtonRow style={styles.footer}>{footer}</ButtonRow>}
      </Panel>
      <OverlayHost atTop />
    </Layer>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  fill: {flex: 1},
  footer: {padding: space.lg, paddingTop: space.sm},
});
