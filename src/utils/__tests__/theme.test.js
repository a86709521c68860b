import { colord } from 'colord';

import { DEFAULT_CALENDAR_COLORS } from '../../constants/colors';
import { createTone } from '../colors';
import { createThemes } from '../theme';

const CHANNEL_VALUES = ['00', '33', '77', '99', 'CC', 'FF'];
const USER_COLORS = CHANNEL_VALUES.flatMap((red) =>
  CHANNEL_VALUES.flatMap((green) => CHANNEL_VALUES.map((blue) => `#${red}${green}${blue}`)),
);

const lightThemes = createThemes({ isDark: false, calendarColors: DEFAULT_CALENDAR_COLORS });
const darkThemes = createThemes({ isDark: true, calendarColors: DEFAULT_CALENDAR_COLORS });

/** Returns the opaque colour that a possibly translucent `color` has on `background`. */
function compositeColor(color, background) {
  const { a: alpha, ...channels } = colord(color).toRgb();
  const base = colord(background).toRgb();
  const blendChannel = (name) => channels[name] * alpha + base[name] * (1 - alpha);
  return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') }).toHex();
}

function findLowContrastPairs(pairs, minimumContrast) {
  return pairs.filter(
    ([color, background]) => colord(color).contrast(background) < minimumContrast,
  );
}

function listTextPairs({ fill, onFill, tint, text }, { card, background }) {
  return [
    [onFill, fill],
    [text, tint],
    [text, card],
    [text, background],
  ];
}

describe.each([
  ['light', lightThemes.page],
  ['dark', darkThemes.page],
  ['navy', lightThemes.navy],
])('the %s theme', (_name, { colors, tones }) => {
  test('has 4.5:1 contrast between its text colours and their surfaces', () => {
    const surfaces = ['background', 'card', 'field', 'control', 'accentTint'];
    const tokenPairs = [
      ...['text', 'textSecondary'].flatMap((text) => surfaces.map((surface) => [text, surface])),
      ...['background', 'card', 'field'].map((surface) => ['textMuted', surface]),
      ['onControlThumb', 'controlThumb'],
      ['onAccent', 'selection'],
    ];
    const pairs = tokenPairs.map(([text, surface]) => [
      colors[text],
      compositeColor(colors[surface], colors.card),
    ]);

    expect(findLowContrastPairs(pairs, 4.5)).toEqual([]);
  });

  test('has 4.5:1 contrast within each tone', () => {
    const pairs = Object.values(tones).flatMap((tone) => listTextPairs(tone, colors));

    expect(findLowContrastPairs(pairs, 4.5)).toEqual([]);
  });

  test('has 3:1 contrast between graphics and the card', () => {
    const graphics = [colors.outline, ...Object.values(tones).map((tone) => tone.graphic)];
    const pairs = graphics.map((graphic) => [graphic, colors.card]);

    expect(findLowContrastPairs(pairs, 3)).toEqual([]);
  });

  test('keeps 4.5:1 contrast for user colours across the RGB range', () => {
    const pairs = USER_COLORS.flatMap((color) => listTextPairs(createTone(color, colors), colors));

    expect(findLowContrastPairs(pairs, 4.5)).toEqual([]);
  });
});

test('uses a colour that is already readable unchanged', () => {
  expect(lightThemes.page.tones.leave).toMatchObject({
    fill: '#0F766E',
    onFill: '#FFFFFF',
    text: '#0f766e',
  });
});
