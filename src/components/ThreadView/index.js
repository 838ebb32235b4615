import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles} from '../../assets/styles/index.js';
import {useBottomInset} from '../../hooks/index.js';
import {useGetThreadQuery} from '../../store/messages/api.js';
import {QueryState} from '../index.js';
import Composer from './Composer.js';
import MessageList from './MessageList.js';
import SayHello from './SayHello.js';
import ThreadNotes, {Note} from './ThreadNotes.js';
import {useReadTracking} from './useReadTracking.js';
import {useRows} from './useRows.js';

function Conversation({thread, quote, onQuoteDone}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const inputRef = useRef(null);
  const [isScrolledBack, setScrolledBack] = useState(false);
  const {dividerSeq, unreadCount} = useReadTracking(thread, isScrolledBack);
  const rows = useRows(thread, dividerSeq);

  return (
    <View style={styles.fill}>
      {rows.length > 0 ? (
        <MessageList
          thread={thread}
          rows={rows}
          unreadCount={unreadCount}
          isScrolledBack={isScrolledBack}
          onScrolledBackChange={setScrolledBack}
        />
      ) : (
        <SayHello thread={thread} onStarted={() => inputRef.current.focus()} />
      )}
      <View style={[styles.foot, {paddingBottom}]}>
        {thread.closed ? (
          <Note text={t(`messages.closed.${thread.closed}`)} />
        ) : (
          <>
            <ThreadNotes thread={thread} />
            <Composer
              threadId={thread.id}
              inputRef={inputRef}
              quote={quote}
              onQuoteDone={onQuoteDone}
            />
          </>
        )}
      </View>
    </View>
  );
}

/**
 * Fills a Screen that doesn't scroll. The next message quotes the workout in
 * `quote`; `onQuoteDone` is called once that is sent or dropped.
 */
export default function ThreadView({threadId, ...quoting}) {
  return (
    <QueryState query={useGetThreadQuery(threadId)} padded>
      {(thread) => (
        <Conversation key={thread.id} thread={thread} {...quoting} />
      )}
    </QueryState>
  );
}

const useStyles = makeStyles(({colors}) => ({
  fill: {flex: 1},
  foot: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderTopWidth: 1,
  },
}));
