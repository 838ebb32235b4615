import {mdiCheckCircleOutline} from '@mdi/js';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getFirstName} from '../../../../domain/names.js';
import {
  Button,
  Card,
  EmptyState,
  Notice,
  Screen,
  SwitchRow,
  TextField,
} from '../../../components/index.js';
import ProgrammeConflict from '../../../components/ProgrammeConflict/index.js';
import {useDraft, useFormat, useToast} from '../../../hooks/index.js';
import {messageKeyOf} from '../../../hooks/programmeWork/unsavedWork.js';
import {useSaveWork} from '../../../hooks/programmeWork/useSaveWork.js';
import Changes from './Changes.js';
import Effect from './Effect.js';

export default function Review({work, onClose}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const toast = useToast();
  const {id, clientId, client, saved, plan, isUnsaved, today} = work;
  const [save, isSaving] = useSaveWork(work);
  const [message = '', setMessage, clearMessage] = useDraft(
    messageKeyOf(work.key),
  );
  const [failure, setFailure] = useState(null);
  const isLive = client.liveProgrammeId === id;
  const replaces = Boolean(client.liveProgrammeId) && !isLive;
  const [wantsToWait, setWantsToWait] = useState(
    replaces || Boolean(saved?.scheduled),
  );

  const canWait = plan.startDate > today && !isLive;
  const waits = canWait && wantsToWait;
  const name = getFirstName(client.name);
  const version =
    saved && !isUnsaved ? saved.version : (saved?.version ?? 0) + 1;
  const values = {name, version, date: format.date(plan.startDate)};
  const hasNews = isSaving || !isLive || saved?.publishedVersion !== version;

  function onSaved(programme) {
    clearMessage();
    const outcome = programme.scheduled ? 'scheduled' : 'published';
    toast(
      t(`programmes.review.${outcome}`, {
        ...values,
        version: programme.version,
      }),
    );
    navigation.popTo('ClientDetail', {clientId});
  }

  function publish() {
    setFailure(null);
    const options = {
      publish: waits ? 'onStart' : true,
      message,
    };
    return save({...options, onSaved}).catch((error) => {
      if (!error.fields) throw error;
      setFailure(error.fields);
    });
  }

  const {message: messageProblem, ...problems} = failure ?? {};
  const [problem] = Object.values(problems);
  const changeList = (
    <Changes
      before={work.publishedPlan}
      after={plan}
      fromWeek={work.thisWeek}
    />
  );

  return (
    <Screen
      title={t('programmes.review.publish', values)}
      subtitle={client.name}
      nav="close"
      onBack={onClose}
      width="narrow"
      footer={
        hasNews && (
          <Button
            title={t(
              `programmes.review.${waits ? 'schedule' : 'publish'}`,
              values,
            )}
            onPress={publish}
          />
        )
      }
    >
      {problem && <Notice tone="bad" role="alert" message={problem} />}
      {hasNews ? (
        <>
          {isLive && changeList}
          {canWait && (
            <Card>
              <SwitchRow
                label={t('programmes.review.wait')}
                value={waits}
                onChange={setWantsToWait}
              />
            </Card>
          )}
          <Effect work={work} waits={waits} replaces={replaces} />
          {/* A first publication lists every exercise, which would push Effect off screen. */}
          {!isLive && changeList}
          <Card>
            <TextField
              label={t('programmes.review.message', values)}
              hint={t(
                `programmes.review.${isLive ? 'changeHint' : 'firstHint'}`,
                values,
              )}
              lines={3}
              value={message}
              onChange={(text) => setMessage(text || undefined)}
              error={messageProblem}
            />
          </Card>
        </>
      ) : (
        <EmptyState
          icon={mdiCheckCircleOutline}
          tone="good"
          title={t('programmes.review.nothing')}
          message={t('programmes.review.upToDate', values)}
          action={{title: t('common.leave.cancel'), onPress: onClose}}
        />
      )}
      {work.isBehind && !isSaving && (
        <ProgrammeConflict
          work={work}
          onChoose={(chosen) => work.setPlan(chosen, saved.version)}
          onClose={onClose}
        />
      )}
    </Screen>
  );
}
