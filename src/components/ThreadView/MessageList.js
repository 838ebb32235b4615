import {mdiChevronDown} from '@mdi/js';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {makeStyles} from '../../assets/styles/index.js';
import {useLoadOlderMessagesMutation} from '../../store/messages/api.js';
import {Badge, Button, IconButton} from '../index.js';
import MessageRow from './MessageRow.js';
import Typing from './Typing.js';
import {useInvertedScroll} from './useInvertedScroll.js';

const renderRow = ({item}) => <MessageRow row={item} />;
const scrollToNewest = (listRef) =>
  listRef.current.scrollToOffset({offset: 0, animated: false});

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
  const scrollProps = useInvertedScroll(listRef, onScrolledBackChange);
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
        {...scrollProps}
        ref={listRef}
        inverted
        role="log"
        aria-label={t('messages.conversation')}
        tabIndex={0}
        data={rows}
        renderItem={renderRow}
        initialNumToRender={14}
        windowSize={7}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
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
