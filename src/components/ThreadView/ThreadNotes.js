import {mdiAccountClockOutline, mdiInformationOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getFirstName} from '../../../domain/names.js';
import {space, tones, useColors} from '../../assets/styles/index.js';
import {useUser} from '../../hooks/index.js';
import {Button, Icon, Row, Text} from '../index.js';

/** A strip above the input, or in its place. */
export function Note({
  tone = 'neutral',
  icon = mdiInformationOutline,
  title,
  text,
  action,
}) {
  const colors = useColors();
  return (
    <Row style={[styles.note, {backgroundColor: colors[tones[tone].fill]}]}>
      <Icon path={icon} size={20} tone={tones[tone].text} />
      <View style={styles.texts}>
        {title && (
          <Text variant="label" tone={tones[tone].text}>
            {title}
          </Text>
        )}
        <Text variant="small">{text}</Text>
      </View>
      {action && <Button variant="clear" small {...action} />}
    </Row>
  );
}

/** What someone should know before they write: who is away, or hasn't joined. */
export default function ThreadNotes({thread}) {
  const {t} = useTranslation();
  const {role} = useUser();
  if (role === 'pro') {
    return (
      thread.clientStatus === 'invited' && (
        <Note
          text={t('messages.notJoined', {
            name: getFirstName(thread.clientName),
          })}
        />
      )
    );
  }
  return thread.members
    .filter(({awayNotice}) => awayNotice)
    .map(({id, name, awayNotice}) => (
      <Note
        key={id}
        tone="warning"
        icon={mdiAccountClockOutline}
        title={t('messages.away.from', {name})}
        text={awayNotice}
      />
    ));
}

const styles = StyleSheet.create({
  note: {gap: space.md, paddingHorizontal: space.lg},
  texts: {flex: 1, paddingVertical: space.sm + 2},
});
