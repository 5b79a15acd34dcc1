import { DARK_COLORS, LIGHT_COLORS, type ColorName, type Tone } from './tokens';

type Pair = [foreground: ColorName, background: ColorName];

/** WCAG 2.2, success criteria 1.4.3 and 1.4.11. */
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const TONES: Tone[] = [
  'product',
  'document',
  'contract',
  'danger',
  'warning',
  'success',
  'neutral',
];
const PLAIN_TEXT_COLORS: ColorName[] = ['textPrimary', 'textSecondary', 'textTertiary'];

function combineColors(foregrounds: ColorName[], backgrounds: ColorName[]): Pair[] {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background): Pair => [foreground, background]),
  );
}

const TEXT_PAIRS: Pair[] = [
  ...combineColors(PLAIN_TEXT_COLORS, ['background', 'surface', 'surfaceMuted']),
  ...combineColors(TONES, ['background', 'surface']),
  ...TONES.map((tone): Pair => [tone, `${tone}Tint`]),
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
];

const GRAPHIC_PAIRS = combineColors(['primary', 'success', 'danger'], ['surface', 'surfaceMuted']);

function computeLuminance(color: string): number {
  const readChannel = (index: number): number => {
    const value = parseInt(color.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

function computeContrast(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['#000000', 21],
  ['#767676', 4.54],
])('the formula gives %s on white the published contrast %d', (color, expectedContrast) => {
  expect(computeContrast(color, '#FFFFFF')).toBeCloseTo(expectedContrast);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  test.each(TEXT_PAIRS)('has readable %s text on %s', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(GRAPHIC_PAIRS)('has a visible %s fill on %s', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    );
  });
});
