import {useImperativeHandle, useRef} from 'react';
import {FlatList} from 'react-native';

/** An inverted list, so that offset 0 is the newest item in a list of any length. */
export function ChatList({
  ref,
  items,
  renderItem,
  header,
  footer,
  autoscrollOffset,
  onOffsetChange,
  onOldestReached,
  ...props
}) {
  const listRef = useRef(null);
  useImperativeHandle(ref, () => ({
    scrollToNewest: () =>
      listRef.current.scrollToOffset({offset: 0, animated: false}),
  }));

  return (
    <FlatList
      {...props}
      ref={listRef}
      inverted
      data={items}
      renderItem={({item}) => renderItem(item)}
      ListHeaderComponent={footer}
      ListFooterComponent={header}
      initialNumToRender={14}
      windowSize={7}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{
        minIndexForVisible: 0,
        autoscrollToTopThreshold: autoscrollOffset,
      }}
      // Android's default detaches off-screen rows, which shifts the child indexes
      // that maintainVisibleContentPosition relies on.
      removeClippedSubviews={false}
      // Above 16 ms, phones can drop the last event and leave a stale offset.
      scrollEventThrottle={16}
      onScroll={({nativeEvent}) => onOffsetChange(nativeEvent.contentOffset.y)}
      onEndReached={onOldestReached}
      onEndReachedThreshold={1}
    />
  );
}
