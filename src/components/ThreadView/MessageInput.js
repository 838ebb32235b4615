import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles, useColors} from '../../assets/styles/index.js';
import {useDevice} from '../../hooks/index.js';

const MAX_HEIGHT = 140;

export default function MessageInput({invalid, ...props}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const {ChatInput} = useDevice();
  const [focused, setFocused] = useState(false);

  return (
    <View
      style={[
        styles.frame,
        focused && styles.focused,
        invalid && styles.invalid,
      ]}
    >
      <ChatInput
        {...props}
        aria-label={t('messages.input')}
        aria-invalid={invalid}
        placeholder={t('messages.input')}
        placeholderTextColor={colors.muted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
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
    maxHeight: MAX_HEIGHT,
    paddingHorizontal: space.md + 2,
    paddingTop: space.sm + 2,
    paddingBottom: space.sm + 2,
    color: colors.ink,
  },
}));
