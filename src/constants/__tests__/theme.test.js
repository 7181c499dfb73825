import { DARK_THEME, LIGHT_THEME } from '../theme';

// The formulas of WCAG 2.2, "relative luminance" and "contrast ratio".
function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
  const luminances = [foreground, background].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast formula gives 4.54 for #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('%s theme', (_name, { colors, tones, gradients }) => {
  test.each([
    ['onSurface', 'background'],
    ['onSurface', 'surface'],
    ['onSurfaceVariant', 'background'],
    ['onSurfaceVariant', 'surface'],
    ['onSurfaceVariant', 'surfaceVariant'],
    ['primary', 'background'],
    ['primary', 'surface'],
    ['primary', 'primaryContainer'],
    ['onPrimary', 'primary'],
    ['onBadge', 'badge'],
    ['inverseOnSurface', 'inverseSurface'],
    ['inversePrimary', 'inverseSurface'],
  ])('%s text on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.keys(tones))('%s text on its fill has a contrast of at least 5.5', (tone) => {
    expect(getContrastRatio(tones[tone].text, tones[tone].fill)).toBeGreaterThanOrEqual(5.5);
  });

  describe.each(['surface', 'background'])('on the %s', (background) => {
    test.each(Object.keys(tones))('%s text has a contrast of at least 4.5', (tone) => {
      expect(getContrastRatio(tones[tone].text, colors[background])).toBeGreaterThanOrEqual(4.5);
    });

    test('an input outline has a contrast of at least 3', () => {
      expect(getContrastRatio(colors.outline, colors[background])).toBeGreaterThanOrEqual(3);
    });
  });

  test.each([...gradients.clockIn, ...gradients.clockOut])(
    'the clock label on %s has a contrast of at least 4.5',
    (stopColor) => {
      expect(getContrastRatio(colors.onGradient, stopColor)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
