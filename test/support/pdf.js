import {extractText} from 'unpdf';

/** A PDF's text, a string for each page, with single spaces for line breaks. */
export async function pagesOf(bytes) {
  const {text} = await extractText(new Uint8Array(bytes));
  return text.map((page) => page.replace(/\s+/g, ' '));
}
