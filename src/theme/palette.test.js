import {coverColors, darkColors, lightColors} from './palette';
import tones from './tones';

const MIN_TEXT_CONTRAST = 4.5;

const getLuminance = hexColor => {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrastRatio = (...hexColors) => {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const createPairs = (foregrounds, backgrounds) =>
  foregrounds.flatMap(foreground =>
    backgrounds.map(background => ({foreground, background})),
  );

const TEXT_PAIRS = [
  ...createPairs(
    [
      'text',
      'textMuted',
      'accentText',
      'positive',
      'danger',
      'warning',
      'info',
    ],
    ['background', 'sheet', 'surface', 'surfacePressed'],
  ),
  ...createPairs(
    ['text', 'textMuted'],
    [
      'track',
      'accentSurface',
      'positiveSurface',
      'dangerSurface',
      'warningSurface',
      'infoSurface',
    ],
  ),
  ...createPairs(
    ['onHero', 'onHeroMuted'],
    [
      'heroUnlockedTop',
      'heroUnlockedBottom',
      'heroLockedTop',
      'heroLockedBottom',
    ],
  ),
  ...createPairs(
    ['onCamera', 'onCameraMuted'],
    ['cameraBackground', 'cameraControl'],
  ),
  // The hero tone's background is translucent, so it has no fixed ratio.
  ...Object.values(tones).filter(tone => tone !== tones.hero),
  {foreground: 'text', background: 'surfaceRaised'},
  {foreground: 'onAccent', background: 'accent'},
  {foreground: 'onPositive', background: 'positive'},
  {foreground: 'onDanger', background: 'danger'},
  {foreground: 'onInverseSurface', background: 'inverseSurface'},
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s text tokens have a contrast of at least 4.5:1', (_, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ({foreground, background}) =>
      getContrastRatio(colors[foreground], colors[background]) <
      MIN_TEXT_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});

test.each(coverColors)('the initial is legible on a %s cover', coverColor => {
  expect(
    getContrastRatio(lightColors.onCover, coverColor),
  ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test('both schemes define the same tokens', () => {
  expect(Object.keys(darkColors)).toEqual(Object.keys(lightColors));
});
