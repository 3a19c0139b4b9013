import { RING_SKINS } from './cosmetics';
import { palette } from './theme';

/** The WCAG relative luminance of `#RRGGBB`. */
function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(lighterColor, darkerColor) {
  return (computeLuminance(lighterColor) + 0.05) / (computeLuminance(darkerColor) + 0.05);
}

const ACCENTS = ['action', 'success', 'coach', 'stardust', 'error'];

test.each(['text', 'textSecondary', 'textMuted', ...ACCENTS])(
  '%s text reaches 4.5:1 on the lightest surface',
  (name) => {
    expect(computeContrast(palette[name], palette.border)).toBeGreaterThanOrEqual(4.5);
  },
);

test.each(ACCENTS)('a label on a %s fill reaches 4.5:1', (name) => {
  expect(computeContrast(palette[name], palette.onAccent)).toBeGreaterThanOrEqual(4.5);
});

test.each(Object.keys(RING_SKINS))('the arc names in the %s skin reach 4.5:1', (id) => {
  const contrasts = Object.values(RING_SKINS[id].gradients).map(([color]) =>
    computeContrast(color, palette.card),
  );

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});
