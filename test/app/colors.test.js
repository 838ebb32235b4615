import assert from 'node:assert/strict';
import {test} from 'node:test';
import {dark, light, tones} from '../../src/assets/styles/colors.js';

// WCAG's relative luminance.
function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((part) =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const levels = pair.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const on = (texts, grounds) =>
  texts.flatMap((text) => grounds.map((ground) => [text, ground]));

const PAIRS = [
  ...on(
    ['ink', 'muted', 'link', 'good', 'warning', 'bad'],
    ['surface', 'canvas', 'subtle', 'tint'],
  ),
  ...on(
    ['onPrimary'],
    ['primary', 'primaryDark', 'brand', 'danger', 'inverse'],
  ),
  ...Object.values(tones).flatMap(({text, fill}) =>
    on([text, 'ink', 'muted'], [fill]),
  ),
  ['accent', 'surface'],
  ['inverseLink', 'inverse'],
];

for (const [mode, colors] of Object.entries({light, dark})) {
  test(`${mode} text has a contrast of 4.5 on each of its grounds`, () => {
    const faint = PAIRS.filter(
      ([text, ground]) => contrast(colors[text], colors[ground]) < 4.5,
    );
    assert.deepEqual(faint, []);
  });
}

test('dark names every colour that light does', () => {
  assert.deepEqual(Object.keys(dark), Object.keys(light));
});
