import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

import { BRAND_COLORS } from '../constants/colors';

extend([a11yPlugin, mixPlugin]);

const TEXT_CONTRAST = 4.5;
const GRAPHIC_CONTRAST = 3;
const LIGHTNESS_STEP = 0.01;
const LIGHT_TINT_MINIMUM = { lightness: 90, luminance: 0.87 };
const DARK_TINT_RATIO = 0.22;
// Saturated text is hard to read on a dark surface at exactly 4.5:1, so it starts lighter.
const DARK_TEXT_MINIMUM = { lightness: 68, luminance: 0.45 };

/** Changes the lightness of `color` by `step` until `isAccepted`, ending at black or white. */
function adjustLightness(color, step, isAccepted) {
  const baseColor = colord(color);
  let amount = 0;
  while (Math.abs(amount) < 1 && !isAccepted(colord(baseColor.lighten(amount).toHex()))) {
    amount += step;
  }
  return baseColor.lighten(amount).toHex();
}

function lightenToMinimum(color, { lightness, luminance }) {
  return adjustLightness(
    color,
    LIGHTNESS_STEP,
    (candidate) => candidate.toHsl().l >= lightness && candidate.luminance() >= luminance,
  );
}

function createTint(fill, card) {
  if (colord(card).isDark()) return colord(card).mix(fill, DARK_TINT_RATIO).toHex();
  return lightenToMinimum(fill, LIGHT_TINT_MINIMUM);
}

function adjustForContrast(color, backgrounds, minimumContrast) {
  const step = colord(backgrounds[0]).isDark() ? LIGHTNESS_STEP : -LIGHTNESS_STEP;
  return adjustLightness(color, step, (candidate) =>
    backgrounds.every((background) => candidate.contrast(background) >= minimumContrast),
  );
}

/** Returns white, navy or black: the first with a contrast of 4.5:1 on `fill`. */
export function getOnFillColor(fill) {
  const { white, navy, black } = BRAND_COLORS;
  return [white, navy].find((color) => colord(color).isReadable(fill)) ?? black;
}

/**
 * Derives a tone from any opaque colour. `onFill` has a contrast of at least 4.5:1 on `fill`, and
 * `text` on `tint`, `card` and `background`. `graphic`, for bars and outlines, has 3:1 on `card`.
 * @returns {{ fill: string, onFill: string, tint: string, text: string, graphic: string }}
 */
export function createTone(fill, { card, background, toneTint }) {
  const tint = toneTint ?? createTint(fill, card);
  const textBase = colord(card).isDark() ? lightenToMinimum(fill, DARK_TEXT_MINIMUM) : fill;
  return {
    fill,
    onFill: getOnFillColor(fill),
    tint,
    text: adjustForContrast(textBase, [card, background, tint], TEXT_CONTRAST),
    graphic: adjustForContrast(fill, [card], GRAPHIC_CONTRAST),
  };
}
