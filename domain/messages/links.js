import {LinkifyIt} from 'linkify-it';

// Only http and https, so that a message can't launch another app's URL scheme.
const linkify = new LinkifyIt({fuzzyEmail: false})
  .add('ftp:', null)
  .add('mailto:', null)
  .add('//', null);

/** Splits `text` into `{text, url?}` segments, whose texts concatenate to `text`. */
export function splitAtLinks(text) {
  const segments = [];
  let offset = 0;
  for (const {index, lastIndex, raw, url} of linkify.match(text) ?? []) {
    segments.push({text: text.slice(offset, index)}, {text: raw, url});
    offset = lastIndex;
  }
  segments.push({text: text.slice(offset)});
  return segments;
}
