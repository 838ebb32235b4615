import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles} from '../../assets/styles/index.js';
import {useFormat} from '../../hooks/index.js';
import {Text, Touchable} from '../index.js';

/** The workout that a message is about. */
export default function Quote({quote, style, ...props}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const {workoutName, dueDate, effort, pain} = quote;
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame {...props} style={[styles.quote, style]}>
      <Text variant="label" tone="link" numberOfLines={2}>
        {workoutName}
      </Text>
      <Text variant="caption" tone="muted">
        {t('messages.quote.facts', {day: format.date(dueDate), effort, pain})}
      </Text>
    </Frame>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  quote: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.tint,
    borderRadius: radius.control,
  },
}));
