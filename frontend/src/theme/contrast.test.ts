// axe cannot judge text over a gradient or a translucent layer, so this computes WCAG's ratio.
import { CARD_GRADIENTS, GLOW_CANVAS, SCREEN_GLOWS } from './gradients';
import { accents, applyOpacity, avatarColors, colors, tones } from './tokens';

const MIN_CONTRAST_RATIO = 4.5;
const SAMPLE_STEP_COUNT = 40;
const SAMPLE_FRACTIONS = Array.from(
  { length: SAMPLE_STEP_COUNT + 1 },
  (_, index) => index / SAMPLE_STEP_COUNT,
);

/** Returns red, green, blue and alpha, each from 0 to 1. */
function parseColor(color) {
  const digits = color === colors.transparent ? '00000000' : color.slice(1).padEnd(8, 'f');
  return digits.match(/../g).map((pair) => parseInt(pair, 16) / 255);
}

function interpolateColor(from, to, fraction) {
  return from.map((channel, index) => channel + (to[index] - channel) * fraction);
}

function compositeColor(backdrop, [red, green, blue, alpha]) {
  return interpolateColor(backdrop, [red, green, blue, 1], alpha);
}

function getLuminance(color) {
  const [red, green, blue] = color.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function getScreenColor(x, y) {
  const glowColors = SCREEN_GLOWS.map(({ color, opacity, cx, cy, r }) => {
    const intensity = Math.max(0, 1 - Math.hypot(x - cx, y - cy) / r);
    return parseColor(applyOpacity(color, opacity * intensity));
  });
  return glowColors.reduce(compositeColor, parseColor(colors.background));
}

function sampleCardGradient(gradient) {
  const stops = gradient.map(parseColor);
  return stops
    .slice(1)
    .flatMap((stop, index) =>
      SAMPLE_FRACTIONS.map((fraction) => interpolateColor(stops[index], stop, fraction)),
    )
    .map((color) => compositeColor(parseColor(colors.surface), color));
}

const SCREEN = SAMPLE_FRACTIONS.flatMap((x) =>
  SAMPLE_FRACTIONS.map((y) => getScreenColor(x * GLOW_CANVAS.width, y * GLOW_CANVAS.height)),
);
const GROUPED_ROW = [parseColor(colors.surfaceGrouped)];
const CARD = [...sampleCardGradient(CARD_GRADIENTS.surface), ...GROUPED_ROW];
const HERO_CARD = sampleCardGradient(CARD_GRADIENTS.hero);
const WHITE_IMAGE = [parseColor('#FFFFFF')];

function addLayer(backdrops, color) {
  return backdrops.map((backdrop) => compositeColor(backdrop, parseColor(color)));
}

function sampleContainer(accentName) {
  return addLayer([...SCREEN, ...CARD, ...HERO_CARD], accents[accentName].container);
}

function getMinContrastRatio(textColor, backdrops) {
  const text = parseColor(textColor);
  return Math.min(...backdrops.map((backdrop) => getContrastRatio(text, backdrop)));
}

const ALL_TONES = Object.keys(tones).filter((tone) => tone !== 'onPrimary');
const PLAIN_TONES = ['default', 'neutral'];

/** Each background's name, its colors at every sampled point, and the tones that it carries. */
const BACKGROUNDS = [
  ['the screen', SCREEN, ALL_TONES],
  ['a card', CARD, ALL_TONES],
  ['a hero card', HERO_CARD, ALL_TONES],
  ['surfaceVariant', [parseColor(colors.surfaceVariant)], ALL_TONES],
  ['a field', addLayer([...SCREEN, ...CARD], colors.field), [...PLAIN_TONES, 'muted', 'primary']],
  ['a field in a hero card', addLayer(HERO_CARD, colors.field), [...PLAIN_TONES, 'primary']],
  [
    'the selected segment',
    addLayer(addLayer([...SCREEN, ...CARD], colors.field), accents.primary.container),
    ['primary'],
  ],
  [
    'the selected poll option',
    addLayer(CARD, applyOpacity(colors.primary, 0.2)),
    ['default', 'primary'],
  ],
  ['glass over an image', addLayer(WHITE_IMAGE, colors.glass), ALL_TONES],
  ['the scrim over an image', addLayer(WHITE_IMAGE, colors.scrim), PLAIN_TONES],
  ['primary', [parseColor(colors.primary)], ['onPrimary']],
  ...Object.entries(accents).map(([name, { fill }]) => [
    `the ${name} fill`,
    [parseColor(fill)],
    ALL_TONES,
  ]),
  ...Object.keys(accents).map((name) => [
    `the ${name} container`,
    sampleContainer(name),
    PLAIN_TONES,
  ]),
  ['a highlighted row', addLayer(GROUPED_ROW, accents.neutral.container), ['muted', 'primary']],
];

describe.each(BACKGROUNDS)('on %s', (_name, backdrops, carriedTones) => {
  test.each(carriedTones)('%s text keeps the minimum contrast', (tone) => {
    expect(getMinContrastRatio(tones[tone], backdrops)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

test.each(Object.keys(accents))('%s text keeps the minimum contrast on its container', (name) => {
  const ratio = getMinContrastRatio(accents[name].onContainer, sampleContainer(name));

  expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});

test.each(avatarColors)('initials in $color keep the minimum contrast', ({ color, container }) => {
  expect(getMinContrastRatio(color, [parseColor(container)])).toBeGreaterThanOrEqual(
    MIN_CONTRAST_RATIO,
  );
});
