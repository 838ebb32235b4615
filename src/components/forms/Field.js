import {mdiAlertCircleOutline} from '@mdi/js';
import {useId, useState} from 'react';
import {View} from 'react-native';
import {makeStyles} from '../../assets/styles/index.js';
import {useIosAnnouncement} from '../../hooks/useIosAnnouncement.js';
import Icon from '../common/Icon.js';
import Text from '../common/Text.js';

/** A label above an input, and its hint or error below. */
export default function Field({
  label,
  hideLabel,
  hint,
  error,
  noteId,
  frame,
  style,
  children,
}) {
  const styles = useFieldStyles();
  useIosAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && !hideLabel && (
        <Text aria-hidden variant="small" tone="muted">
          {label}
        </Text>
      )}
      {frame ? <View style={frame}>{children}</View> : children}
      {error ? (
        <View
          id={noteId}
          accessible
          role="alert"
          aria-live="polite"
          style={styles.error}
        >
          <Icon
            path={mdiAlertCircleOutline}
            size={16}
            tone="bad"
            style={styles.errorIcon}
          />
          <Text variant="small" tone="bad" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : (
        Boolean(hint) && (
          <Text id={noteId} variant="caption" tone="muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

/**
 * Splits a framed input's props into those for its Field, the style of its
 * frame, and those for the input itself.
 */
export function useField({
  label,
  hideLabel,
  hint,
  error,
  disabled,
  style,
  onFocus,
  onBlur,
  ...rest
}) {
  const styles = useFieldStyles();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  return {
    field: {label, hideLabel, hint, error, noteId, style},
    frame: [
      styles.frame,
      focused && styles.focused,
      error && styles.invalid,
      disabled && styles.disabled,
    ],
    input: {
      'aria-label': label,
      'aria-invalid': Boolean(error),
      'aria-describedby': error || hint ? noteId : undefined,
      onFocus(event) {
        setFocused(true);
        onFocus?.(event);
      },
      onBlur(event) {
        setFocused(false);
        onBlur?.(event);
      },
      ...rest,
    },
  };
}

export const useFieldStyles = makeStyles(
  ({colors, radius, sizes, space, type}) => ({
    field: {gap: space.xs},
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.control,
      backgroundColor: colors.surface,
      borderColor: colors.outline,
      borderRadius: radius.control,
      borderWidth: 1,
    },
    focused: {
      borderColor: colors.accent,
      outlineColor: colors.accent,
      outlineStyle: 'solid',
      outlineWidth: 1,
    },
    invalid: {borderColor: colors.bad, outlineColor: colors.bad},
    disabled: {backgroundColor: colors.canvas, borderColor: colors.line},
    input: {
      ...type.body,
      flex: 1,
      minWidth: 0,
      padding: space.md,
      color: colors.ink,
      backgroundColor: 'transparent',
    },
    adornment: {marginRight: space.md},
    error: {flexDirection: 'row', gap: space.xs},
    errorIcon: {marginTop: 2},
    errorText: {flex: 1},
  }),
);
