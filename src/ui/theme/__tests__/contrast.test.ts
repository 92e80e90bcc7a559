import { DARK_COLORS, GRADIENTS, LIGHT_COLORS, type ColorName } from '@/ui/theme/tokens';

function computeLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first: string, second: string): number {
  const luminances = [first, second].map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function combine(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const PLAIN_SURFACES: ColorName[] = ['background', 'surface', 'surfaceMuted'];
const TEXT_PAIRS = [
  ...combine(
    ['textPrimary', 'textSecondary', 'primary', 'success', 'warning', 'error'],
    PLAIN_SURFACES,
  ),
  ...combine(
    ['textPrimary', 'textSecondary', 'primary'],
    ['successSurface', 'warningSurface', 'errorSurface', 'border'],
  ),
  ['success', 'successSurface'],
  ['warning', 'warningSurface'],
  ['error', 'errorSurface'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('%s text on %s has a contrast of 4.5', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(PLAIN_SURFACES)('the border of a control on %s has a contrast of 3', (background) => {
    expect(computeContrast(colors.borderStrong, colors[background])).toBeGreaterThanOrEqual(3);
  });
});

it.each(Object.values(GRADIENTS).flat())(
  'secondary text on gradient stop %s has a contrast of 4.5',
  (stop) => {
    expect(computeContrast(LIGHT_COLORS.onFeatureSecondary, stop)).toBeGreaterThanOrEqual(4.5);
  },
);
