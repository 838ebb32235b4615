import {useDispatch} from 'react-redux';
import {contentOf} from '../../../domain/programmes/plan.js';
import {
  programmeSaved,
  useSaveProgrammeMutation,
} from '../../store/programmes/api.js';
import {useServices} from '../index.js';
import {readWork, storeWork, workKeyOf} from './unsavedWork.js';

const isConflict = (error) => error?.code === 'version_conflict';

/**
 * `[save, isSaving]`. `save({publish, message, onSaved})` gives false if someone
 * else saved first; the work is then kept, and shows as behind.
 */
export function useSaveWork({
  key,
  id,
  clientId,
  saved,
  plan,
  baseVersion,
  isUnsaved,
}) {
  const dispatch = useDispatch();
  const {drafts} = useServices();
  const [send, {isLoading}] = useSaveProgrammeMutation();

  async function save({onSaved, ...options}, version = baseVersion) {
    // Stored first, so that a new programme keeps its id if the answer is lost.
    if (isUnsaved || !saved)
      storeWork(drafts, key, {id, baseVersion: version, plan});
    const sent = drafts.get(key);
    const content = contentOf(plan);
    // A plan tidies the order of workouts, which alone must add no version.
    if (saved && !isUnsaved) content.workouts = saved.workouts;

    const {data, error} = await send({
      ...content,
      ...options,
      id,
      clientId,
      baseVersion: version,
    });
    // Only an earlier try from this device can have used a new programme's id.
    if (isConflict(error)) return !version && save({onSaved, ...options}, 1);
    if (error) throw error;

    const head = drafts.get(key);
    const editedMeanwhile =
      head && head !== sent && readWork(drafts, key, head);
    dispatch(programmeSaved(data, saved));
    storeWork(drafts, key, undefined);
    if (editedMeanwhile) {
      const savedKey = workKeyOf({clientId, programmeId: id});
      storeWork(drafts, savedKey, {
        ...editedMeanwhile,
        baseVersion: data.version,
      });
    }
    onSaved(data);
    return true;
  }

  return [save, isLoading];
}
