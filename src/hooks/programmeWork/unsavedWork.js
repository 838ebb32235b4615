// Work is {id, baseVersion, plan}, and stays on the device until it is saved.
// Each group is stored apart, so that an edit writes only the one it changed.
import {withKey} from '../../../domain/programmes/plan.js';
import {getProgrammeDraftKey} from '../../store/drafts/keys.js';

const SOURCE_PARAMS = ['templateId', 'copyOf', 'continuationOf'];
const NEW_WORK_KEY = /^programme\/([^/]+)\/new(?:-(\w+)=([^/]+))?$/;

/** The draft key for route `params`. A new programme has one key per source. */
export function workKeyOf(params) {
  const key = getProgrammeDraftKey(params.clientId, params.programmeId);
  const sourceParam = SOURCE_PARAMS.find((name) => params[name]);
  if (params.programmeId !== 'new' || !sourceParam) return key;
  return `${key}-${sourceParam}=${params[sourceParam]}`;
}

/** `{clientId, source}` if `key` is a new programme's draft key, otherwise null. */
export function parseNewWorkKey(key) {
  const match = NEW_WORK_KEY.exec(key);
  if (!match) return null;
  const [, clientId, sourceParam, sourceId] = match;
  return {clientId, source: sourceParam ? {[sourceParam]: sourceId} : {}};
}

/** Where the message that goes with publishing is kept. */
export const messageKeyOf = (key) => `${key}/message`;

/** `undefined` removes the work. */
export function storeWork(drafts, key, work) {
  const {groups = [], ...details} = work?.plan ?? {};
  const groupKeys = groups.map((group) => group.key);
  const earlierKeys = drafts.get(key)?.groupKeys ?? [];
  for (const group of groups) {
    const groupKey = `${key}/${group.key}`;
    if (drafts.get(groupKey) !== group) drafts.set(groupKey, group);
  }
  drafts.set(
    key,
    work && {id: work.id, baseVersion: work.baseVersion, details, groupKeys},
  );
  for (const gone of earlierKeys.filter(
    (other) => !groupKeys.includes(other),
  )) {
    drafts.set(`${key}/${gone}`, undefined);
  }
}

/** Deletes the work at `key` and its publishing message. */
export function discardWork(drafts, key) {
  storeWork(drafts, key, undefined);
  drafts.set(messageKeyOf(key), undefined);
}

/** A group that another browser tab has since saved comes from the saved plan. */
export const readWork = (
  drafts,
  key,
  {details, groupKeys, ...source},
  savedPlan,
) => ({
  ...source,
  plan: {
    ...details,
    groups: groupKeys.flatMap(
      (groupKey) =>
        drafts.get(`${key}/${groupKey}`) ??
        withKey(savedPlan?.groups ?? [], groupKey) ??
        [],
    ),
  },
});
