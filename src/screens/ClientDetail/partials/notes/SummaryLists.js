import {mdiChevronRight} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {sizes} from '../../../../assets/styles/index.js';
import {
  Icon,
  Row,
  Section,
  Text,
  Touchable,
} from '../../../../components/index.js';
import {useFormat} from '../../../../hooks/index.js';

export function LoadGainList({loadGains}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('notes.summary.loadGains')}>
      {loadGains.map(({exerciseId, name, fromKg, toKg}) => (
        <Row key={exerciseId} top>
          <Text style={styles.grow}>{name}</Text>
          <Text variant="strong">
            {t('notes.summary.change', {
              from: format.load(fromKg),
              to: format.load(toKg),
            })}
          </Text>
        </Row>
      ))}
    </Section>
  );
}

function CommentRow({comment: {logId, at, pain, text}, tz}) {
  const {t} = useTranslation();
  const format = useFormat(tz);
  const navigation = useNavigation();
  const content = (
    <Row style={styles.comment}>
      <View style={styles.grow}>
        <Text>{t('notes.summary.quote', {text})}</Text>
        <Text variant="small" tone="muted">
          {t(`notes.summary.${logId ? 'logComment' : 'soreComment'}`, {
            day: format.day(at),
            pain,
          })}
        </Text>
      </View>
      {logId !== null && <Icon path={mdiChevronRight} size={22} tone="muted" />}
    </Row>
  );

  if (logId === null) return content;
  return (
    <Touchable onPress={() => navigation.navigate('LogDetail', {logId})}>
      {content}
    </Touchable>
  );
}

export function CommentList({comments, firstName, tz}) {
  const {t} = useTranslation();
  return (
    <Section title={t('notes.summary.comments', {name: firstName})}>
      {comments.map((comment, index) => (
        <CommentRow key={index} comment={comment} tz={tz} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  grow: {flex: 1},
  comment: {minHeight: sizes.target},
});
