import {mdiAlertCircleOutline, mdiTrashCanOutline} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {makeStyles, useColors} from '../../assets/styles/index.js';
import {useBusyPress, useConfirm, useServices} from '../../hooks/index.js';
import {Icon, IconButton, Row, Text, Touchable} from '../index.js';

/** Under a message that waits in the outbox. `refusal` is the server's reason, if it gave one. */
export default function NotSent({id, refusal}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const confirm = useConfirm();
  const {outbox} = useServices();
  const [retry, retrying] = useBusyPress(() => outbox.retry(id));

  async function discard() {
    const agreed = await confirm({
      title: t('messages.discard.title'),
      message: t('messages.discard.message'),
      confirmTitle: t('common.delete'),
      danger: true,
    });
    if (agreed) await outbox.discard(id);
  }

  return (
    <>
      <Row gap="xs" style={styles.actions}>
        <IconButton
          icon={mdiTrashCanOutline}
          size={18}
          tone="muted"
          label={t('messages.discard.label')}
          onPress={discard}
        />
        <Touchable aria-busy={retrying} onPress={retry} style={styles.retry}>
          {retrying ? (
            <ActivityIndicator aria-hidden size={16} color={colors.bad} />
          ) : (
            <Icon path={mdiAlertCircleOutline} size={16} tone="bad" />
          )}
          <Text variant="small" tone="bad" style={styles.words}>
            {t('messages.notSent')}
          </Text>
        </Touchable>
      </Row>
      {refusal && (
        <Text variant="small" tone="muted" align="right">
          {refusal}
        </Text>
      )}
    </>
  );
}

const useStyles = makeStyles(({radius, sizes, space}) => ({
  actions: {justifyContent: 'flex-end', marginVertical: -space.xs - 2},
  retry: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    minHeight: sizes.target,
    borderRadius: radius.control,
  },
  words: {flexShrink: 1},
}));
