import deburr from 'lodash/deburr.js';

/** Text without its case or accents, for comparing. */
export const fold = (text) => deburr(text.normalize('NFKD')).toLowerCase();

/** Returns a test of whether a text holds every word of the query. */
export function matcherFor(query) {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  return (text) => {
    const folded = fold(text);
    return words.every((word) => folded.includes(word));
  };
}
