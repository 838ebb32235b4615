import {skipToken} from '@reduxjs/toolkit/query/react';
import {ruleSchema} from '../../../../domain/engagement/schema.js';
import {usePreviewRuleQuery} from '../../../store/engagement/api.js';

// Who gets a message doesn't depend on its words, so typing asks the server nothing.
const ANY_MESSAGE = '…';

/** The server's forecast for the form's values, and the last one while they are incomplete. */
export function usePreview(id, values) {
  const {data: rule} = ruleSchema.safeParse({
    ...values,
    messageTemplate: ANY_MESSAGE,
  });
  return {
    isComplete: Boolean(rule),
    query: usePreviewRuleQuery(rule ? {id, ...rule} : skipToken, {
      refetchOnMountOrArgChange: true,
    }),
  };
}
