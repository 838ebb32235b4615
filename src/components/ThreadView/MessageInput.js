import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {makeStyles, useColors} from '../../assets/styles/index.js';
import {useDevice} from '../../hooks/index.js';

const TALLEST = 140;

// An input method, such as for Japanese, takes Enter to confirm a word.
const isComposing = ({nativeEvent}) =>
  nativeEvent.isComposing || nativeEvent.keyCode === 229;

/** Grows with its text. At a desk Enter sends, and Shift+Enter starts a new line. */
export default function MessageInput({value, invalid, onSend, ...props}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const {platform, files} = useDevice();
  const [textHeight, setTextHeight] = useState(0);
  const [focused, setFocused] = useState(false);
  // Phones and tablets offer their camera, in a browser too. Computers don't.
  const atDesk = !files.hasCamera;

  function sendOnEnter(event) {
    if (event.key !== 'Enter' || event.shiftKey || isComposing(event)) return;
    event.preventDefault();
    onSend();
  }

  return (
    <View
      style={[
        styles.frame,
        focused && styles.focused,
        invalid && styles.invalid,
      ]}
    >
      <TextInput
        {...props}
        multiline
        // A browser starts with this many rows, where a phone would stop at it.
        rows={platform === 'web' ? 1 : undefined}
        value={value}
        aria-label={t('messages.input')}
        aria-invalid={invalid}
        placeholder={t('messages.input')}
        placeholderTextColor={colors.muted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onKeyPress={atDesk ? sendOnEnter : undefined}
        onContentSizeChange={({nativeEvent}) =>
          setTextHeight(nativeEvent.contentSize.height)
        }
        style={[
          styles.input,
          value !== '' && {minHeight: Math.min(textHeight, TALLEST)},
        ]}
      />
    </View>
  );
}

const useStyles = makeStyles(({colors, sizes, space, type}) => ({
  frame: {
    flex: 1,
    borderColor: colors.outline,
    borderRadius: sizes.target / 2,
    borderWidth: 1,
    overflow: 'hidden',
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  invalid: {borderColor: colors.bad, boxShadow: `0 0 0 1px ${colors.bad}`},
  input: {
    ...type.body,
    maxHeight: TALLEST,
    paddingHorizontal: space.md + 2,
    paddingTop: space.sm + 2,
    paddingBottom: space.sm + 2,
    color: colors.ink,
  },
}));
