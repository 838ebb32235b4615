import {useTranslation} from 'react-i18next';
import {useConfirm, useOutbox} from '../../hooks/index.js';
import {aboutClient, LOG_KINDS} from '../../store/logs/unsent.js';
import {Button, ButtonRow, Notice} from '../index.js';

/** Logs, corrections and reports that the server refused: all, or one client's. */
export default function RefusedWork({clientId}) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {items, retry, discard} = useOutbox(...LOG_KINDS);
  const refused = items.filter(({status}) => status === 'refused');

  async function remove(id) {
    const agreed = await confirm({
      title: t('logs.refused.removeTitle'),
      message: t('logs.refused.removeMessage'),
      confirmTitle: t('common.remove'),
      danger: true,
    });
    if (agreed) await discard(id);
  }

  return (clientId ? aboutClient(refused, clientId) : refused).map(
    ({id, kind, payload, error}) => (
      <Notice
        key={id}
        role="alert"
        tone="bad"
        title={t(`logs.refused.${kind}`, {name: payload.workoutName})}
        message={error.message}
      >
        <ButtonRow>
          <Button
            small
            fit
            variant="outline"
            title={t('common.tryAgain')}
            onPress={() => retry(id)}
          />
          <Button
            small
            fit
            danger
            variant="clear"
            title={t('common.remove')}
            onPress={() => remove(id)}
          />
        </ButtonRow>
      </Notice>
    ),
  );
}
