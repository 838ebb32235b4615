import {mdiCloseCircle, mdiMagnify} from '@mdi/js';
import debounce from 'lodash/debounce.js';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {makeStyles, useColors} from '../../assets/styles/index.js';
import Icon from '../common/Icon.js';
import IconButton from '../common/IconButton.js';
import {useField, useFieldStyles} from './Field.js';

const PAUSE_MS = 200;

/** Holds its own text, and calls `onSearch` with it, trimmed, when typing pauses. */
export default function SearchField({
  onSearch,
  defaultValue = '',
  style,
  ...props
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const colors = useColors();
  const {
    frame: [frame, ...states],
    input,
  } = useField(props);
  const [text, setText] = useState(defaultValue);
  const [afterPause] = useState(() => debounce((call) => call(), PAUSE_MS));

  useEffect(() => afterPause.cancel, [afterPause]);

  function change(next) {
    setText(next);
    afterPause(() => onSearch(next.trim()));
    if (!next) afterPause.flush();
  }

  return (
    <View style={[frame, styles.frame, states, style]}>
      <Icon path={mdiMagnify} size={22} tone="muted" />
      <TextInput
        role="searchbox"
        value={text}
        onChangeText={change}
        onSubmitEditing={afterPause.flush}
        placeholder={props.label}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...input}
        style={[fieldStyles.input, styles.input]}
      />
      {text !== '' && (
        <IconButton
          icon={mdiCloseCircle}
          size={18}
          tone="muted"
          label={t('common.clearSearch')}
          onPress={() => change('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  frame: {paddingLeft: space.md, borderColor: colors.line},
  input: {paddingLeft: space.sm + 2},
}));
