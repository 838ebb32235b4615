import {createContext, useContext, useEffect, useMemo, useRef} from 'react';
import {Keyboard, StyleSheet, TextInput, View} from 'react-native';
import {ScrollViewContainer} from 'react-native-reorderable-list';
import {space} from '../../../assets/styles/index.js';
import {usePageScroll} from '../../../components/layout/page.js';
import {useReducedMotion} from '../../../hooks/index.js';

// Keeps an item's summary row visible above its fields.
const TOP_MARGIN = 120;

const ScrollContext = createContext(null);

const measureView = (view) =>
  new Promise((resolve) =>
    view.measureInWindow((_x, y, _width, height) =>
      resolve({height, bottom: y + height}),
    ),
  );

/**
 * A ref for a view that scrolls to the top when `place.reveal` is set, and
 * only as far as needed to be fully visible when `place.scrollIntoView` is.
 */
export function useReveal(place) {
  const {scrollToTopOf, scrollIntoView} = useContext(ScrollContext);
  const ref = useRef(null);
  useEffect(() => {
    if (place?.reveal) scrollToTopOf(ref.current);
    else if (place?.scrollIntoView) scrollIntoView(ref.current);
  }, [place, scrollIntoView, scrollToTopOf]);
  return ref;
}

/** The scroll container of the reorderable lists. It keeps the focused input visible. */
export default function Scroller({children}) {
  const scrollProps = usePageScroll({});
  const isReducedMotion = useReducedMotion();
  const viewportRef = useRef(null);
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  const actions = useMemo(() => {
    /** Positions `view` at `viewportY` points below the top of the viewport. */
    const scrollViewTo = (view, viewportY, animated) =>
      view.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({y: Math.max(0, y - viewportY), animated}),
      );
    return {
      scrollToTopOf: (view) => scrollViewTo(view, TOP_MARGIN, false),
      async scrollIntoView(view) {
        const [viewport, target] = await Promise.all([
          measureView(viewportRef.current),
          measureView(view),
        ]);
        if (target.bottom <= viewport.bottom || !contentRef.current) return;
        const viewportY = Math.max(
          TOP_MARGIN,
          viewport.height - target.height - space.xl,
        );
        scrollViewTo(view, viewportY, !isReducedMotion);
      },
    };
  }, [isReducedMotion]);

  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input && contentRef.current.contains(input))
        actions.scrollToTopOf(input);
    });
    return () => listener.remove();
  }, [actions]);

  return (
    <View ref={viewportRef} collapsable={false} style={styles.fill}>
      <ScrollViewContainer ref={scrollRef} {...scrollProps} style={styles.fill}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ScrollContext value={actions}>{children}</ScrollContext>
        </View>
      </ScrollViewContainer>
    </View>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}, content: {gap: space.md}});
