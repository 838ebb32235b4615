import {mdiPause} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {space} from '../../../assets/styles/index.js';
import {Row, Tag} from '../../../components/index.js';
import {useFormat, useNow, useToday} from '../../../hooks/index.js';
import {useClientWords} from '../../../hooks/useClientWords.js';

/** Where the client stands, as a Tag's props, if that needs saying. */
function useStandingTag(client) {
  const {t} = useTranslation();
  const {status, inviteExpiresAt, pause, tz} = client;
  const format = useFormat(tz);
  const now = useNow();
  const today = useToday(tz);
  const until = (key, date) => t(key, {date: format.date(date, 'short')});

  if (client.deletionRequestedAt)
    return {title: t('clients.row.leaving'), tone: 'warning'};
  if (status === 'archived') return null;
  if (status === 'invited') {
    if (!inviteExpiresAt) return {title: t('invites.noCode'), tone: 'warning'};
    return inviteExpiresAt > now
      ? {title: until('invites.worksUntil', inviteExpiresAt)}
      : {title: t('invites.expired'), tone: 'warning'};
  }
  if (pause?.from <= today)
    return {title: until('clients.row.paused', pause.to), icon: mdiPause};
  return null;
}

export default function RowTags({client}) {
  const {t} = useTranslation();
  const words = useClientWords(client);
  const standing = useStandingTag(client);
  const [first, ...more] = client.attention;
  const reason = first && words.reason(first);
  if (!reason && !standing) return null;

  return (
    <Row wrap gap="xs" style={styles.tags}>
      {reason && (
        <Tag
          title={
            more.length > 0
              ? t('clients.row.moreReasons', {
                  reason: reason.say('tag'),
                  count: more.length,
                })
              : reason.say('tag')
          }
          tone={reason.tone}
          icon={reason.icon}
        />
      )}
      {standing && <Tag {...standing} />}
    </Row>
  );
}

const styles = StyleSheet.create({tags: {marginTop: space.xs}});
