import {recordId, requiredText, z} from '../fields.js';

export const noteSchema = z.object({
  text: requiredText(10_000, 'Write the note first.'),
});

export const newNoteSchema = noteSchema.extend({
  id: recordId.optional().describe('A UUID that makes retries idempotent'),
});
