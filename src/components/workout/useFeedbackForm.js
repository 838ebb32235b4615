import {feedbackSchema} from '../../../domain/logs/schema.js';
import {useForm} from '../../hooks/index.js';

/** The form behind FeedbackFields, which starts from what the session holds. */
export function useFeedbackForm(session, onSubmit) {
  return useForm({
    schema: feedbackSchema,
    defaultValues: session.feedback,
    onSubmit,
  });
}
