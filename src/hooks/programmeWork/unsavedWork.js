// Work is {id, baseVersion, plan}, and stays on the device until it is saved.
// Each group is stored apart, so that an edit writes only the one it changed.
import {withKey} from '../../../domain/programmes/plan.js';

/** Each way of starting a programme has work of its own. */
export function workKeyOf({clientId, programmeId, templateId, copyOf}) {
  const source = programmeId === 'new' ? (templateId ?? copyOf) : null;
  return `programme/${clientId}/${programmeId}${source ? `-from-${source}` : ''}`;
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
