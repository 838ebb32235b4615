import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, space} from '../../assets/styles/index.js';
import {useDevice} from '../../hooks/useDevice.js';
import {
  PlacementContext,
  useBottomInset,
  usePlacement,
} from '../../hooks/usePlacement.js';
import {useWide} from '../../hooks/useWide.js';
import ButtonRow from '../common/ButtonRow.js';
import ConnectionBar from './ConnectionBar.js';
import HeaderBar from './HeaderBar.js';
import InsetsTaken from './InsetsTaken.js';
import {PageContext, usePageScroll, usePageStyle} from './page.js';

function ScrollingBody({
  hero,
  footerHeight,
  onRefresh,
  scrollRef,
  style,
  children,
}) {
  const styles = useStyles();
  const {FormScroll} = useDevice();
  const {contentContainerStyle, ...scrolling} = usePageScroll({
    onRefresh,
    style,
  });
  return (
    <FormScroll
      {...scrolling}
      ref={scrollRef}
      footerHeight={footerHeight}
      style={styles.fill}
      contentContainerStyle={styles.grow}
    >
      {hero}
      <View style={[styles.spaced, contentContainerStyle]}>{children}</View>
    </FormScroll>
  );
}

/** Without a header, this keeps the page from scrolling under the status bar. */
function StatusBarGround() {
  const styles = useStyles();
  const wide = useWide();
  const {top} = useSafeAreaInsets();
  return <View style={[!wide && styles.brand, {height: top}]} />;
}

function Footer({page, onLayout, children}) {
  const styles = useStyles();
  const wide = useWide();
  const paddingBottom = Math.max(useBottomInset(), space.lg);
  return (
    <View onLayout={onLayout} style={[styles.footer, {paddingBottom}]}>
      <View style={page}>
        <ButtonRow style={wide && styles.wideButtons}>{children}</ButtonRow>
      </View>
    </View>
  );
}

/**
 * The frame of every screen. Props not named here go to its HeaderBar; `header`
 * replaces that (null for none), and `hero` scrolls edge to edge above the body.
 */
export default function Screen({
  header,
  hero,
  footer,
  scroll = true,
  scrollRef,
  width = 'normal',
  surface,
  contentStyle,
  onRefresh,
  onRetry,
  offlineText,
  children,
  ...headerProps
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const {KeyboardAvoider} = useDevice();
  const {kind, openParams} = usePlacement();
  const page = usePageStyle(width);
  const [footerHeight, setFooterHeight] = useState(0);
  const {title} = headerProps;
  const inside = useMemo(
    () => ({kind: 'nested', openParams, title}),
    [openParams, title],
  );
  const isMain = kind === 'tab' || kind === 'detail';
  const Frame = kind === 'nested' ? View : KeyboardAvoider;

  useEffect(() => {
    if (title && kind !== 'pane') navigation.setOptions({title});
  }, [navigation, title, kind]);

  return (
    <Frame style={[styles.screen, surface && styles.surface]}>
      {header === undefined ? (
        <HeaderBar {...headerProps} />
      ) : (
        (header ?? <StatusBarGround />)
      )}
      {isMain && focused && (
        <ConnectionBar offlineText={offlineText} onRetry={onRetry} />
      )}
      <PlacementContext value={inside}>
        <PageContext value={page}>
          <InsetsTaken top bottom={Boolean(footer)}>
            {scroll ? (
              <ScrollingBody
                hero={hero}
                footerHeight={footer ? footerHeight : 0}
                onRefresh={onRefresh}
                scrollRef={scrollRef}
                style={contentStyle}
              >
                {children}
              </ScrollingBody>
            ) : (
              <View style={[styles.fill, contentStyle]}>{children}</View>
            )}
          </InsetsTaken>
        </PageContext>
      </PlacementContext>
      {footer && (
        <Footer
          page={page}
          onLayout={({nativeEvent}) =>
            setFooterHeight(nativeEvent.layout.height)
          }
        >
          {footer}
        </Footer>
      )}
    </Frame>
  );
}

const useStyles = makeStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.canvas},
  surface: {backgroundColor: colors.surface},
  brand: {backgroundColor: colors.brand},
  fill: {flex: 1},
  grow: {flexGrow: 1},
  spaced: {gap: space.md},
  footer: {
    paddingTop: space.md,
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderTopWidth: 1,
  },
  wideButtons: {alignSelf: 'flex-end', width: '100%', maxWidth: 400},
}));
