import { DARK_PALETTE, LIGHT_PALETTE } from '@/constants/colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

function computeLuminance(hexColor: string) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors: [string, string]) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s theme', (_, palette) => {
  const createPairs = (foregrounds: string[], backgrounds: string[]) =>
    foregrounds.flatMap((foreground) =>
      backgrounds.map((background) => [
        `${foreground} on ${background}`,
        palette[foreground],
        palette[background],
      ]),
    );
  const surfaces = ['page', 'card', 'inset'];

  it.each([
    ...createPairs(['text', 'secondaryText', 'accent'], surfaces),
    ...createPairs(['onAccent'], ['accent']),
    ...createPairs(['onGradient'], ['gradientInset']),
    ...palette.gradient.map((stop) => [`onGradient on ${stop}`, palette.onGradient, stop]),
    ['the button on the gradient', LIGHT_PALETTE.accent, palette.onGradient],
    ...Object.entries(palette.tones).flatMap(([tone, { foreground, background }]) => [
      [`${tone} on its tint`, foreground, background],
      ...surfaces.map((surface) => [`${tone} on ${surface}`, foreground, palette[surface]]),
    ]),
  ])('has readable text: %s', (_name, foreground, background) => {
    expect(computeContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each([...createPairs(['outline'], surfaces), ...createPairs(['accent'], ['line'])])(
    'has visible controls: %s',
    (_name, foreground, background) => {
      expect(computeContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
    },
  );
});
