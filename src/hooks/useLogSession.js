import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import uuid from 'react-native-uuid';
import {
  isValidSet,
  outcomeOf,
  startSession,
} from '../../domain/logs/session.js';
import {useDevice} from './useDevice.js';
import {useDraft} from './useDraft.js';
import {useToast} from './useOverlays.js';
import {useServices} from './useServices.js';
import {useUser} from './useSession.js';

export const newSession = ({client}, prescription) =>
  startSession({...prescription, clientId: client.id, client});

/**
 * A session from domain/logs/session.js, stored from its first change on.
 * `update(change, ...args)` applies one of that file's functions to it.
 */
export function useLogSession(key, start) {
  const {t} = useTranslation();
  const toast = useToast();
  const user = useUser();
  const {clock} = useDevice();
  const {outbox} = useServices();
  const [draft, setDraft, clearDraft] = useDraft(key);
  const [unstored, setUnstored] = useState(() => draft ?? start());
  const session = draft ?? unstored;
  // Not part of the draft: two tabs can finish one draft with different
  // results, and the server ignores a second log with the same id.
  const [newLogId] = useState(() => uuid.v4());

  const update = useCallback(
    (change, ...args) =>
      setDraft((current = unstored) => change(current, ...args)),
    [setDraft, unstored],
  );

  function discard() {
    // The screen goes on showing it while it slides away.
    setUnstored(session);
    clearDraft();
  }

  async function enqueueOutcome(kind, lane, fields) {
    const payload = {...fields, ...outcomeOf(session)};
    // A lane for each log keeps its corrections behind it, and other logs apart.
    await outbox.add({id: payload.id, kind, lane, payload});
    discard();
  }

  const inClinic = user.role === 'pro';
  const {id: logId, clientId, workoutName} = session.about;
  return {
    session,
    isChanged: draft !== undefined,
    update,
    discard,

    /** Wraps an action that must wait until every typed number can be saved. */
    whenValid: (action) => () =>
      session.rounds.every(({sets}) => sets.every(isValidSet))
        ? action()
        : toast.error({message: t('logs.sets.invalid')}),

    saveLog: (feedback) =>
      enqueueOutcome('log', newLogId, {
        ...session.about,
        ...feedback,
        id: newLogId,
        completedAt: clock.now(),
        inClinic,
        loggedByName: inClinic ? user.name : null,
      }),

    saveCorrection: (feedback) =>
      enqueueOutcome('correction', logId, {
        ...feedback,
        id: uuid.v4(),
        logId,
        clientId,
        workoutName,
        correctedAt: clock.now(),
      }),
  };
}
