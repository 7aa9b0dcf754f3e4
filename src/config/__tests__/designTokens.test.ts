import {
  darkColors,
  fixedColors,
  lightColors,
  verdictColors,
} from '../designTokens';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = ['accent', 'pass', 'warn', 'fail', 'neutral'];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(offset => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_AND_BACKGROUND_TOKENS = [
  ...['text', 'secondaryText', ...TONES].flatMap(text => [
    [text, 'background'],
    [text, 'surface'],
  ]),
  ...TONES.flatMap(tone => [
    [tone, `${tone}Tint`],
    ['text', `${tone}Tint`],
    ['onAccent', tone],
  ]),
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it.each(TEXT_AND_BACKGROUND_TOKENS)(
    'has readable %s on %s',
    (text, background) => {
      expect(
        getContrast(colors[text], colors[background]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});

it.each(Object.entries(verdictColors))(
  'has readable text on the %s verdict card',
  (_verdict, {text, background}) => {
    expect(getContrast(text, background)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  },
);

it('has readable text on the brand colour', () => {
  expect(
    getContrast(fixedColors.onBrand, fixedColors.brand),
  ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
