import { colors, tones } from '../../src/theme/colors';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexChannel => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each([
  ...Object.values(tones).map(({ text, surface }) => [text, surface]),
  ['onPrimary', 'primary'],
  ['primary', 'surfaceInverse'],
  ['primaryText', 'background'],
  ['textMuted', 'background'],
  ['textSecondary', 'border'],
  ['textInverse', 'danger'],
  ['textInverse', 'info'],
  ['textInverse', 'success'],
  ['textInverseSecondary', 'surfaceInverse'],
])('%s on %s has a contrast of at least 4.5', (text, surface) => {
  const [darker, lighter] = [text, surface]
    .map(name => getLuminance(colors[name]) + 0.05)
    .sort();

  expect(lighter / darker).toBeGreaterThanOrEqual(4.5);
});
