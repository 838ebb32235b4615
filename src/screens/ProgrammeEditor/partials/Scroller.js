import {createContext, useCallback, useContext, useEffect, useRef} from 'react';
import {Keyboard, StyleSheet, TextInput, View} from 'react-native';
import {ScrollViewContainer} from 'react-native-reorderable-list';
import {space} from '../../../assets/styles/index.js';
import {usePageScroll} from '../../../components/layout/page.js';

const ROOM_ABOVE = 120;

const RevealContext = createContext(null);

/** A ref for the view to scroll to when a place asks to be revealed. */
export function useReveal(place) {
  const reveal = useContext(RevealContext);
  const ref = useRef(null);
  useEffect(() => {
    if (place?.reveal) reveal(ref.current);
  }, [place, reveal]);
  return ref;
}

/** The page that reorderable lists scroll in. It keeps the focused field in sight. */
export default function Scroller({children}) {
  const scrolling = usePageScroll({});
  const scroll = useRef(null);
  const content = useRef(null);

  const reveal = useCallback(
    (view) =>
      view?.measureLayout(content.current, (_x, y) =>
        scroll.current?.scrollTo({
          y: Math.max(0, y - ROOM_ABOVE),
          animated: false,
        }),
      ),
    [],
  );

  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (input && content.current.contains(input)) reveal(input);
    });
    return () => listener.remove();
  }, [reveal]);

  return (
    <ScrollViewContainer ref={scroll} {...scrolling} style={styles.fill}>
      <View ref={content} collapsable={false} style={styles.content}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollViewContainer>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}, content: {gap: space.md}});
