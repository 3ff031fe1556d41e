import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DARK, LIGHT} from '../../assets/styles/palette.js';

const GROUNDS = ['background', 'card', 'sheet', 'input', 'accentTint'];
const TEXTS = [
  'text',
  'secondaryText',
  'accent',
  'error',
  'success',
  'warning',
];
const PAIRS = [
  ...GROUNDS.flatMap(ground => TEXTS.map(text => [text, ground, 4.5])),
  ['onButton', 'button', 4.5],
  ['onButton', 'dangerButton', 4.5],
  ['onAccent', 'accent', 4.5],
  ...['background', 'card', 'sheet'].map(ground => ['inputBorder', ground, 3]),
];

// WCAG's relative luminance.
const luminance = hex => {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const contrast = (...colours) => {
  const levels = colours.map(colour => luminance(colour) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
};

for (const [name, palette] of Object.entries({LIGHT, DARK})) {
  test(`${name} keeps its contrast on every ground`, () => {
    assert.deepEqual(
      PAIRS.filter(
        ([ink, ground, least]) =>
          contrast(palette[ink], palette[ground]) < least,
      ),
      [],
    );
  });
}
