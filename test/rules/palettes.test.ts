import { createTheme } from '@/components/common/theme';
import { PALETTE_IDS } from '@/constants/palettes';

jest.mock('react-native', () => ({}));

const TONES = ['text', 'muted', 'ink', 'good', 'bad', 'warning'];
const GROUNDS = ['page', 'surface', 'well'];

const channelsOf = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** WCAG's relative luminance of a colour, perhaps translucent, drawn on the page. */
function luminance(color, page) {
  const [top, under] = [channelsOf(color), channelsOf(page)];
  const opacity = top[3] ?? 1;
  const [red, green, blue] = under
    .map((value, index) => top[index] * opacity + value * (1 - opacity))
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(text, ground, page = ground) {
  const [one, other] = [luminance(text, page) + 0.05, luminance(ground, page) + 0.05];
  return Math.max(one / other, other / one);
}

test('the measure agrees with known ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
  expect(contrast('#FFFFFF', '#00000089', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(PALETTE_IDS)('%s', (palette) => {
  test.each(['light', 'dark'])('keeps 4.5:1 on every %s ground', (scheme) => {
    const theme = createTheme(palette, scheme, 1);
    const tooFaint = TONES.flatMap((tone) =>
      GROUNDS.map((ground) => ({
        tone,
        ground,
        ratio: contrast(theme[tone], theme[ground], theme.page),
      })),
    ).filter(({ ratio }) => !(ratio >= 4.5));
    expect(tooFaint).toEqual([]);
  });
});
