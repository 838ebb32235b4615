import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import {matcherFor} from '../search.js';
import {ATTENTION_TYPES} from './attention.js';
import {STATUSES} from './schema.js';

const searchTextOf = ({name, email, conditionTags}) =>
  [name, email, ...conditionTags.flatMap(Object.values)].join(' ');

const urgencyOf = ({attention}) => ATTENTION_TYPES.indexOf(attention[0].type);

/**
 * Client summaries as the list shows them. With no `status` chosen it is the
 * first that has anyone. A pain flag shows under every status.
 */
export function caseloadOf(clients, {search = '', stage, status: chosen}) {
  const matches = matcherFor(search);
  const found = clients.filter(
    (client) =>
      (!stage || client.stage === stage) && matches(searchTextOf(client)),
  );
  const byStatus = groupBy(found, 'status');
  const status = chosen ?? STATUSES.find((each) => byStatus[each]) ?? 'active';
  const shown = found.filter(
    (client) => client.status === status || client.painFlag,
  );
  return {
    status,
    counts: Object.fromEntries(
      STATUSES.map((each) => [each, byStatus[each]?.length ?? 0]),
    ),
    needingAttention: sortBy(
      shown.filter(({attention}) => attention.length > 0),
      urgencyOf,
    ),
    others: shown.filter(({attention}) => attention.length === 0),
  };
}
