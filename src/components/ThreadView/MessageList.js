import {mdiChevronDown} from '@mdi/js';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {makeStyles} from '../../assets/styles/index.js';
import {useLoadOlderMessagesMutation} from '../../store/messages/api.js';
import {Button, IconButton} from '../index.js';
import MessageRow from './MessageRow.js';
import Typing from './Typing.js';

const FAR_FROM_LATEST = 400;
const HOLD_PLACE = {minIndexForVisible: 0, autoscrollToTopThreshold: 80};

const renderRow = ({item}) => <MessageRow row={item} />;
const showLatest = (list) =>
  list.current.scrollToOffset({offset: 0, animated: false});

/** Upside down, so that it opens at the newest message however long the thread is. */
export default function MessageList({thread, rows}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const list = useRef(null);
  const [isFar, setFar] = useState(false);
  const [load, {isLoading, isError}] = useLoadOlderMessagesMutation();
  const cursor = thread.messages.at(-1)?.seq;
  const hasOlder = cursor > 1;
  const loadOlder = () => load({id: thread.id, cursor});
  const justWritten = rows[0].side === 'own' && rows[0].key;

  useEffect(() => {
    if (justWritten) showLatest(list);
  }, [justWritten]);

  return (
    <View style={styles.fill}>
      <FlatList
        ref={list}
        inverted
        role="log"
        aria-label={t('messages.conversation')}
        tabIndex={0}
        data={rows}
        renderItem={renderRow}
        initialNumToRender={14}
        windowSize={7}
        maintainVisibleContentPosition={HOLD_PLACE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        scrollEventThrottle={100}
        onScroll={({nativeEvent}) =>
          setFar(nativeEvent.contentOffset.y > FAR_FROM_LATEST)
        }
        onEndReached={() => hasOlder && !isLoading && !isError && loadOlder()}
        onEndReachedThreshold={1}
        ListHeaderComponent={<Typing threadId={thread.id} />}
        ListFooterComponent={
          hasOlder ? (
            <Button
              variant="clear"
              small
              title={t('messages.loadOlder')}
              busy={isLoading}
              onPress={() => loadOlder().unwrap()}
            />
          ) : null
        }
      />
      {isFar && (
        <IconButton
          icon={mdiChevronDown}
          tone="link"
          label={t('messages.latest')}
          onPress={() => showLatest(list)}
          style={styles.latest}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  fill: {flex: 1},
  content: {paddingHorizontal: space.lg, paddingVertical: space.sm},
  latest: {
    position: 'absolute',
    right: space.lg,
    bottom: space.md,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
