import {mdiChevronDown} from '@mdi/js';
import debounce from 'lodash/debounce.js';
import {useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {makeStyles} from '../../assets/styles/index.js';
import {useLoadOlderMessagesMutation} from '../../store/messages/api.js';
import {Badge, Button, IconButton} from '../index.js';
import MessageRow from './MessageRow.js';
import Typing from './Typing.js';

// Up to this scroll offset, a new message scrolls into view and counts as read.
const AUTOSCROLL_OFFSET = 80;
const SCROLL_DEBOUNCE_MS = 100;
const MAINTAIN_POSITION = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: AUTOSCROLL_OFFSET,
};

const renderRow = ({item}) => <MessageRow row={item} />;
const scrollToNewest = (listRef) =>
  listRef.current.scrollToOffset({offset: 0, animated: false});

/** Debounced, because a new row raises the offset until the autoscroll ends. */
function useOffsetReporter(onScrolledBackChange) {
  const reportOffset = useMemo(
    () =>
      debounce(
        (offset) => onScrolledBackChange(offset > AUTOSCROLL_OFFSET),
        SCROLL_DEBOUNCE_MS,
      ),
    [onScrolledBackChange],
  );
  useEffect(() => reportOffset.cancel, [reportOffset]);
  return reportOffset;
}

/** An inverted list, so that offset 0 is the newest message in a thread of any length. */
export default function MessageList({
  thread,
  rows,
  unreadCount,
  isScrolledBack,
  onScrolledBackChange,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const listRef = useRef(null);
  const reportOffset = useOffsetReporter(onScrolledBackChange);
  const [loadPage, {isLoading, isError}] = useLoadOlderMessagesMutation();
  const cursor = thread.messages.at(-1)?.seq;
  const hasOlder = cursor > 1;
  const loadOlderPage = () => loadPage({id: thread.id, cursor});
  const ownNewestKey = rows[0].side === 'own' ? rows[0].key : null;

  useEffect(() => {
    if (ownNewestKey) scrollToNewest(listRef);
  }, [ownNewestKey]);

  return (
    <View style={styles.fill}>
      <FlatList
        ref={listRef}
        inverted
        role="log"
        aria-label={t('messages.conversation')}
        tabIndex={0}
        data={rows}
        renderItem={renderRow}
        initialNumToRender={14}
        windowSize={7}
        maintainVisibleContentPosition={MAINTAIN_POSITION}
        // Android's default detaches off-screen rows, which shifts the child
        // indexes that maintainVisibleContentPosition relies on.
        removeClippedSubviews={false}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        // Above 16 ms, phones can drop the last event and leave a stale offset.
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) => reportOffset(nativeEvent.contentOffset.y)}
        onEndReached={() =>
          hasOlder && !isLoading && !isError && loadOlderPage()
        }
        onEndReachedThreshold={1}
        ListHeaderComponent={<Typing threadId={thread.id} />}
        ListFooterComponent={
          hasOlder ? (
            <Button
              variant="clear"
              small
              title={t('messages.loadOlder')}
              busy={isLoading}
              onPress={() => loadOlderPage().unwrap()}
            />
          ) : null
        }
      />
      {isScrolledBack && (
        <View style={styles.overlay}>
          <IconButton
            icon={mdiChevronDown}
            tone="link"
            label={t('messages.latest')}
            onPress={() => scrollToNewest(listRef)}
            style={styles.scrollButton}
          />
          <Badge
            count={unreadCount}
            label={t('messages.unread', {count: unreadCount})}
            style={styles.badge}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  fill: {flex: 1},
  content: {paddingHorizontal: space.lg, paddingVertical: space.sm},
  overlay: {position: 'absolute', right: space.lg, bottom: space.md},
  scrollButton: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  badge: {
    position: 'absolute',
    top: -space.sm,
    right: -space.xs,
    pointerEvents: 'none',
  },
}));
