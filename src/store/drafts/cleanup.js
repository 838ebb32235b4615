import {getDraftRecordId} from './keys.js';

function releasePhotos({device, drafts}, keys) {
  const photos = keys.map((key) => drafts.get(key)?.photo).filter(Boolean);
  return Promise.all(photos.map((photo) => device.files.release(photo)));
}

export function deleteAllDrafts(context) {
  const {drafts} = context;
  return Promise.all([releasePhotos(context, drafts.keys()), drafts.clear()]);
}

/** Deletes each draft in `candidateKeys` whose client is missing from `clients`. */
export function deleteOrphanedDrafts(context, candidateKeys, clients) {
  const {drafts} = context;
  const accessibleIds = new Set(
    clients.flatMap(({id, threadId}) => [id, threadId]),
  );

  function isOrphaned(key) {
    const draft = drafts.get(key);
    if (draft === undefined) return false;
    const recordId = getDraftRecordId(key, draft);
    return recordId !== null && !accessibleIds.has(recordId);
  }

  const orphanedKeys = candidateKeys.filter(isOrphaned);
  return Promise.all([
    releasePhotos(context, orphanedKeys),
    ...orphanedKeys.map((key) => drafts.set(key, undefined)),
  ]);
}
