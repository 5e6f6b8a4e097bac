import {
  AVATAR_COLORS,
  DARK_COLORS,
  LIGHT_COLORS,
  type ColorName,
} from './colors';
import { TONES } from './tones';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_COLORS_BY_FILL: [ColorName, ColorName[]][] = [
  ['background', ['text', 'secondaryText', 'primary', 'error']],
  ['surface', ['text', 'secondaryText', 'primary']],
  ['primaryContainer', ['text', 'secondaryText']],
  ['errorContainer', ['text', 'secondaryText', 'primary']],
  ['border', ['secondaryText']],
  ['selectedSegment', ['primary']],
  ['summaryCard', ['summaryCardLabel']],
  ['toast', ['onToast']],
];

const TEXT_PAIRS = [
  ...Object.values(TONES),
  ...TEXT_COLORS_BY_FILL.flatMap(([fill, textColors]) =>
    textColors.map(content => ({ fill, content })),
  ),
];

/** The relative luminance of WCAG 2 for a "#RRGGBB" colour. */
function getLuminance(color: string) {
  const [red = 0, green = 0, blue = 0] = [...Buffer.from(color.slice(1), 'hex')]
    .map(byte => byte / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('getContrast gives the known 4.54:1 for #767676 on white', () => {
  expect(getContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_themeName, colors) => {
  test.each(TEXT_PAIRS)(
    '$content on $fill reaches 4.5:1',
    ({ content, fill }) => {
      expect(getContrast(colors[content], colors[fill])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  test.each(AVATAR_COLORS)('initials on %s reach 4.5:1', fill => {
    expect(getContrast(colors.onAvatar, fill)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
