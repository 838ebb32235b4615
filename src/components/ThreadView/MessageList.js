import {mdiChevronDown} from '@mdi/js';
import debounce from 'lodash/debounce.js';
import {useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles} from '../../assets/styles/index.js';
import {useDevice} from '../../hooks/index.js';
import {useLoadOlderMessagesMutation} from '../../store/messages/api.js';
import {Badge, Button, IconButton} from '../index.js';
import MessageRow from './MessageRow.js';
import Typing from './Typing.js';

// Up to this scroll offset, a new message scrolls into view and counts as read.
const AUTOSCROLL_OFFSET = 80;
const SCROLL_DEBOUNCE_MS = 100;

const renderRow = (row) => <MessageRow row={row} />;

/** Returns a scroll offset listener that reports whether the newest message is out of view. */
function useOffsetReporter(onScrolledBackChange) {
  // Debounced, because a new row raises the offset until the autoscroll ends.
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

export default function MessageList({
  thread,
  rows,
  unreadCount,
  isScrolledBack,
  onScrolledBackChange,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {ChatList} = useDevice();
  const listRef = useRef(null);
  const reportOffset = useOffsetReporter(onScrolledBackChange);
  const [loadPage, {isLoading, isError}] = useLoadOlderMessagesMutation();
  const cursor = thread.messages.at(-1)?.seq;
  const hasOlder = cursor > 1;
  const loadOlderPage = () => loadPage({id: thread.id, cursor});
  const ownNewestKey = rows[0].side === 'own' ? rows[0].key : null;

  useEffect(() => {
    if (ownNewestKey) listRef.current.scrollToNewest();
  }, [ownNewestKey]);

  return (
    <View style={styles.fill}>
      <ChatList
        ref={listRef}
        role="log"
        aria-label={t('messages.conversation')}
        items={rows}
        renderItem={renderRow}
        contentContainerStyle={styles.content}
        autoscrollOffset={AUTOSCROLL_OFFSET}
        onOffsetChange={reportOffset}
        onOldestReached={() =>
          hasOlder && !isLoading && !isError && loadOlderPage()
        }
        footer={<Typing threadId={thread.id} />}
        header={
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
            onPress={() => listRef.current.scrollToNewest()}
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
