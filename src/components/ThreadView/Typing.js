import {lazy, Suspense} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {getFirstName} from '../../../domain/names.js';
import {space} from '../../assets/styles/index.js';
import {selectTypist} from '../../store/messages/slice.js';
import {Row, Text} from '../index.js';
import {useBubbleStyles} from './Bubble.js';

// The animation library is large, and the words say enough if it never loads.
const TypingDots = lazy(() =>
  import('./TypingDots.js').catch(() => ({default: () => null})),
);

export default function Typing({threadId}) {
  const {t} = useTranslation();
  const {bubble, other} = useBubbleStyles();
  const typist = useSelector((state) => selectTypist(state, threadId));
  if (!typist) return null;
  return (
    <Row style={[bubble, other, styles.spaced]}>
      <Suspense>
        <TypingDots />
      </Suspense>
      <Text variant="small" tone="muted" numberOfLines={1} style={styles.words}>
        {t('messages.typing', {name: getFirstName(typist.name)})}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  spaced: {marginVertical: space.xs},
  words: {flexShrink: 1},
});
