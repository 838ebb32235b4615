import {createContext, useContext, useState} from 'react';
import {Platform, RefreshControl} from 'react-native';
import {sizes, space, useColors} from '../../assets/styles/index.js';
import {useBottomInset, usePlacement} from '../../hooks/usePlacement.js';
import {useWide} from '../../hooks/useWide.js';

const MAX_WIDTHS = {narrow: sizes.narrowPage, normal: sizes.page};

/** The style that sets a Screen's margins and width, for the parts inside it. */
export const PageContext = createContext({paddingHorizontal: space.lg});

export function usePageStyle(width) {
  const wide = useWide();
  const {kind} = usePlacement();
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_WIDTHS[width],
    paddingHorizontal: wide && kind !== 'pane' ? sizes.wideMargin : space.lg,
  };
}

/** The props of whatever scrolls a page: its margins, and pull to refresh. */
export function usePageScroll({onRefresh, style}) {
  const page = useContext(PageContext);
  const colors = useColors();
  const bottom = useBottomInset();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setRefreshing(false);
    }
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    // A page without controls must be focusable to scroll by keyboard.
    tabIndex: Platform.OS === 'web' ? 0 : undefined,
    contentContainerStyle: [
      page,
      {
        flexGrow: 1,
        paddingTop: page.paddingHorizontal - space.xs,
        paddingBottom: space.xl + bottom,
      },
      style,
    ],
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        colors={[colors.primary]}
        tintColor={colors.muted}
      />
    ),
  };
}
