import {fileURLToPath} from 'node:url';
import {openSync} from 'fontkit';
import maxBy from 'lodash/maxBy.js';
import memoize from 'lodash/memoize.js';

// Inter is the app's own face. DejaVu adds Arabic, Hebrew, Armenian and more.
const FACES = {
  regular: [
    '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
    'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
  ],
  bold: [
    '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
    'dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf',
  ],
};

export const UNPRINTABLE = '□';

const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\r]/gu;

const open = memoize((file) =>
  openSync(fileURLToPath(import.meta.resolve(file))),
);

const canPrint = (font) => (character) =>
  character === '\n' || font.hasGlyphForCodePoint(character.codePointAt(0));

/**
 * The first font that has all of a text's characters. Where none has, the text
 * comes back with a box for each missing one, and `complete` is false.
 */
export function typeset(content, weight) {
  const characters = [
    ...content.normalize().replace(INVISIBLE, '').replaceAll('\t', ' '),
  ];
  const faces = FACES[weight];
  const face = faces.find((file) => characters.every(canPrint(open(file))));
  const font = face
    ? open(face)
    : maxBy(
        faces.map(open),
        (each) => characters.filter(canPrint(each)).length,
      );
  const printable = canPrint(font);
  return {
    font,
    text: characters
      .map((character) => (printable(character) ? character : UNPRINTABLE))
      .join(''),
    complete: face !== undefined,
  };
}
