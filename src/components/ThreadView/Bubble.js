import {mdiBellOutline} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles} from '../../assets/styles/index.js';
import {useFormat} from '../../hooks/index.js';
import {Tag, Text} from '../index.js';
import MessageText from './MessageText.js';
import Photo from './Photo.js';
import Quote from './Quote.js';

/** A row's `side` is own (blue), team (a colleague's or a rule's) or other. */
export default function Bubble({row}) {
  const {t} = useTranslation();
  const styles = useBubbleStyles();
  const navigation = useNavigation();
  const format = useFormat();
  const {side, status, quote, text} = row;
  const isOwn = side === 'own';
  const hasPhoto = Boolean(row.imageUrl ?? row.localPhotoUri);
  const facts = [
    !isOwn && row.senderName,
    format.time(row.sentAt),
    status && t(`messages.status.${status}`),
  ];

  return (
    <View style={[styles.bubble, styles[side], hasPhoto && styles.withPhoto]}>
      {row.automated && (
        <Tag
          tone="info"
          icon={mdiBellOutline}
          title={t('messages.automatic')}
          style={[styles.above, side === 'team' && styles.onTint]}
        />
      )}
      {quote && (
        <Quote
          quote={quote}
          onPress={() => navigation.navigate('LogDetail', {logId: quote.logId})}
          style={[styles.above, side === 'team' && styles.onTint]}
        />
      )}
      {hasPhoto && <Photo row={row} style={styles.above} />}
      {text !== '' && (
        <MessageText text={text} tone={isOwn ? 'onPrimary' : 'ink'} />
      )}
      {status !== 'unsent' && (
        <Text
          variant="caption"
          tone={isOwn ? 'onPrimary' : 'muted'}
          align={side === 'other' ? 'left' : 'right'}
        >
          {facts.filter(Boolean).join(' · ')}
        </Text>
      )}
    </View>
  );
}

export const useBubbleStyles = makeStyles(({colors, radius, space}) => ({
  bubble: {
    maxWidth: '78%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm + 1,
    borderRadius: radius.card + 2,
    borderWidth: 1,
  },
  withPhoto: {width: 280},
  own: {
    alignSelf: 'flex-end',
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
  team: {
    alignSelf: 'flex-end',
    backgroundColor: colors.tint,
    borderColor: colors.line,
  },
  other: {
    alignSelf: 'flex-start',
    backgroundColor: colors.surface,
    borderColor: colors.line,
  },
  above: {marginTop: 1, marginBottom: space.xs + 1},
  onTint: {backgroundColor: colors.surface},
}));
