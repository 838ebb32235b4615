// Draft keys are stored on devices, so a key's format must not change.

export const getClinicLogDraftKey = (clientId) => `clinic/${clientId}`;

export const getCorrectionDraftKey = (logId) => `correction/${logId}`;

export const getExerciseDraftKey = ({id, name}) =>
  `exercise:${id ?? name ?? 'new'}`;

export const getMessageDraftKey = (threadId) => `message/${threadId}`;

/** Without `noteId`, the key of a new note. */
export const getNoteDraftKey = (clientId, noteId) =>
  noteId ? `note/${clientId}/${noteId}` : `note/${clientId}`;

export const getProgrammeDraftKey = (clientId, programmeId) =>
  `programme/${clientId}/${programmeId}`;

export const getWorkoutDraftKey = ({workoutId, dueDate}) =>
  `workout/${dueDate}/${workoutId}`;

export const isWorkoutDraftKey = (key) => key.startsWith('workout/');

/** The id of the client or thread that a professional's draft belongs to, or null. */
export function getDraftRecordId(key, draft) {
  const [kind, id] = key.split('/');
  switch (kind) {
    case 'clinic':
    case 'message':
    case 'note':
    case 'programme':
      return id;
    case 'correction':
      return draft.about.clientId;
    default:
      return null;
  }
}
