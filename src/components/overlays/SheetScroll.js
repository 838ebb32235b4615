import {useEffect, useRef} from 'react';
import {Keyboard, ScrollView, StyleSheet, TextInput, View} from 'react-native';
import {space} from '../../assets/styles/index.js';

// Room for the focused field's hint or error.
const BOTTOM_MARGIN = space.xxl;

function scrollToFocusedInput(scrollView, content) {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !content.contains(input)) return;
  const viewport = scrollView.getNativeScrollRef().getBoundingClientRect();
  const bottom = input.getBoundingClientRect().bottom + BOTTOM_MARGIN;
  if (bottom <= viewport.bottom) return;
  const contentTop = content.getBoundingClientRect().top;
  scrollView.scrollTo({y: bottom - contentTop - viewport.height});
}

/**
 * A sheet's body. The sheet rises with the keyboard, so the focused input is
 * measured afterwards; the Device's FormScroll measures it beforehand.
 */
export default function SheetScroll({children}) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToFocusedInput(scrollRef.current, contentRef.current),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
  },
});
