import {skipToken} from '@reduxjs/toolkit/query/react';
import {useMemo, useState} from 'react';
import uuid from 'react-native-uuid';
import {spanOf} from '../../../domain/programmes/problems.js';
import {nearestWeek, weekOn} from '../../../domain/schedule.js';
import {
  useGetPrescribingQuery,
  useGetProgrammeQuery,
} from '../../store/programmes/api.js';
import {useDraft, useServices, useToday} from '../index.js';
import {isUnchanged, planFor} from './remembered.js';
import {discardWork, readWork, storeWork, workKeyOf} from './unsavedWork.js';
import {useFirstPlan} from './useFirstPlan.js';

/** Of some queries, one that has no data yet if there is one, for a QueryState. */
export const slowestOf = (...queries) =>
  queries.find((query) => query && query.currentData === undefined) ??
  queries[0];

/** The last published version, which is the latest unless there is a newer draft. */
function usePublished(latest) {
  const {id, version, publishedVersion} = latest.currentData ?? {};
  const isEarlier = publishedVersion && publishedVersion !== version;
  const earlier = useGetProgrammeQuery(
    isEarlier ? {id, version: publishedVersion} : skipToken,
  );
  if (!publishedVersion) return null;
  return isEarlier ? earlier : latest;
}

/**
 * The programme that a route's params name, with this device's unsaved changes.
 * Until there are any, it follows what the server has. Use it once `query` has data.
 */
export function useWork(params) {
  const {clientId, programmeId} = params;
  const {drafts} = useServices();
  const key = workKeyOf(params);
  const [head] = useDraft(key);
  const [newId] = useState(() => uuid.v4());
  const id = programmeId === 'new' ? (head?.id ?? newId) : programmeId;
  const exists = programmeId !== 'new' || Boolean(head?.baseVersion);

  const client = useGetPrescribingQuery(clientId);
  const latest = useGetProgrammeQuery(exists ? {id} : skipToken);
  const published = usePublished(latest);
  const today = useToday(client.currentData?.tz);
  const first = useFirstPlan(exists ? {} : params, today);

  const saved = latest.currentData;
  const savedPlan = planFor(saved) ?? first.plan;
  const stored = useMemo(
    () => head && readWork(drafts, key, head, savedPlan),
    [drafts, key, head, savedPlan],
  );
  const isUnsaved = Boolean(stored) && !isUnchanged(savedPlan, stored.plan);
  const {plan, baseVersion} = isUnsaved
    ? stored
    : {plan: savedPlan, baseVersion: saved?.version};

  const span = spanOf(plan, savedPlan);

  return {
    query: slowestOf(client, exists && latest, !stored && first.query),
    key,
    id,
    clientId,
    client: client.currentData,
    today,
    saved,
    savedPlan,
    published,
    publishedPlan: planFor(published?.currentData),
    plan,
    ...span,
    baseVersion,
    isUnsaved,
    /** Whether someone saved after these changes were begun. */
    isBehind: saved?.version > baseVersion,
    /** The first week that edits reach: a running programme's past stays as it was. */
    thisWeek: published ? nearestWeek(span, today) : 1,
    nowWeek: published ? weekOn(span, today) : null,
    setPlan(next, version = baseVersion) {
      const work = {id, baseVersion: version, plan: next};
      storeWork(drafts, key, isUnchanged(savedPlan, next) ? undefined : work);
    },
    discard: () => discardWork(drafts, key),
  };
}
