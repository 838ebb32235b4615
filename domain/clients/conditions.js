import sortBy from 'lodash/sortBy.js';
import {fold, matcherFor} from '../search.js';
import conditionList from './conditionList.js';

const SIDE_DIGITS = {right: '1', left: '2'};

const CONDITIONS = conditionList.flatMap(([code, title, also = '']) =>
  code.includes('_')
    ? Object.entries(SIDE_DIGITS).map(([side, digit]) => ({
        code: code.replace('_', digit),
        title: title.replace('_', side),
        also,
      }))
    : {code, title, also},
);

/** The built-in conditions that match, as tags. A word that starts so comes first. */
export function searchConditions(query) {
  const matches = matcherFor(query);
  const textOf = ({code, title, also}) =>
    ` ${code} ${code.replace('.', '')} ${title} ${also}`;
  return sortBy(
    CONDITIONS.filter((condition) => matches(textOf(condition))),
    (condition) => !fold(textOf(condition)).includes(` ${fold(query)}`),
  ).map(({code, title}) => ({code, title}));
}
