import {mdiBellOutline, mdiClose} from '@mdi/js';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {makeStyles} from '../../assets/styles/index.js';
import {useDevice, useUser} from '../../hooks/index.js';
import {selectOpenThreadId} from '../../store/messages/slice.js';
import {IconButton, IconTile, ListRow} from '../index.js';

const SHOWS_MS = 8_000;

/** Shows a push that arrives while the app is open. `onOpen` takes a push's link. */
export default function PushBanner({onOpen}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const {push: gateway} = useDevice();
  const user = useUser();
  const openThreadId = useSelector(selectOpenThreadId);
  const [push, setPush] = useState(null);
  const isOnScreen = ({link}) => link === `messages/${openThreadId}`;

  const receive = useEffectEvent((received) => {
    // Whoever used this device before may have signed out while offline.
    if ((received.userId ?? user.id) !== user.id || isOnScreen(received))
      return;
    if (received.opened) onOpen(received.link);
    else setPush(received);
  });
  useEffect(
    () => gateway.onReceive((received) => receive(received)),
    [gateway],
  );

  useEffect(() => {
    if (!push) return undefined;
    AccessibilityInfo.announceForAccessibility(push.body);
    const timer = setTimeout(() => setPush(null), SHOWS_MS);
    return () => clearTimeout(timer);
  }, [push]);

  function open() {
    setPush(null);
    onOpen(push.link);
  }

  if (!push || isOnScreen(push)) return null;
  return (
    <View style={[styles.place, {top}]}>
      <View role="alert" style={styles.banner}>
        <ListRow
          title={push.title}
          subtitle={push.body}
          left={<IconTile icon={mdiBellOutline} size={40} />}
          onPress={open}
          control={
            <IconButton
              icon={mdiClose}
              tone="muted"
              label={t('common.dismiss')}
              onPress={() => setPush(null)}
            />
          }
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors, radius, sizes, space}) => ({
  place: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: space.sm,
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: sizes.dialog,
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderRadius: radius.card,
    borderWidth: 1,
    boxShadow: `0 6px 20px ${colors.shadow}`,
    overflow: 'hidden',
  },
}));
