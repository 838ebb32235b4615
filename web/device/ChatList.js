import {Fragment, useImperativeHandle, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

/**
 * Screen readers, the Tab key and text selection follow the DOM's order, which
 * an inverted FlatList reverses. Here the DOM runs oldest first, and
 * `column-reverse` puts the scroll origin at the bottom, with negative offsets above it.
 */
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
  const scrollRef = useRef(null);
  const offsetRef = useRef(0);
  const scrollToNewest = () =>
    scrollRef.current?.scrollTo({y: 0, animated: false});
  useImperativeHandle(ref, () => ({scrollToNewest}));

  function handleScroll({nativeEvent}) {
    const {contentOffset, contentSize, layoutMeasurement} = nativeEvent;
    const viewportHeight = layoutMeasurement.height;
    const offset = -contentOffset.y;
    const distanceToOldest = contentSize.height - viewportHeight - offset;
    offsetRef.current = offset;
    onOffsetChange(offset);
    if (distanceToOldest < viewportHeight) onOldestReached();
  }

  function handleContentSizeChange() {
    if (offsetRef.current <= autoscrollOffset) scrollToNewest();
  }

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      tabIndex={0}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onContentSizeChange={handleContentSizeChange}
      style={styles.list}
    >
      {header}
      {[...items].reverse().map((item) => (
        <Fragment key={item.key}>{renderItem(item)}</Fragment>
      ))}
      {footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create({list: {flexDirection: 'column-reverse'}});
