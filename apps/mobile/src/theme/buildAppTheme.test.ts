import { buildPatternLayers } from '../components/noteSurface/patternLayers';
import { NOTE_PATTERNS } from '../domain/note/noteStyle';
import { buildAppTheme } from './buildAppTheme';
import { blendColours } from './colourMath';
import { getChipColour, getTagColour } from './notePalettes';

const MIN_TEXT_CONTRAST = 4.5;

/** Material's primary colour at tone 40 and tone 80, for violet, red, green, yellow and grey. */
const MATERIAL_PRIMARIES = [
  ['#6750A4', '#D0BCFF'],
  ['#C00100', '#FFB4A8'],
  ['#026E00', '#02E600'],
  ['#626200', '#CDCD00'],
  ['#5E5E5E', '#C6C6C6'],
];

const BACKGROUNDS_BY_TEXT_COLOUR = {
  text: ['background', 'surface', 'fill', 'highlight', 'accentTint', 'dangerTint', 'warningTint'],
  secondaryText: ['background', 'surface', 'sheetBackground', 'fill'],
  accent: ['background', 'surface', 'sheetBackground', 'accentTint'],
  onAccent: ['accent'],
  danger: ['background', 'surface', 'dangerTint'],
  success: ['surface', 'successTint'],
  warning: ['surface', 'warningTint'],
  inverseText: ['inverseSurface'],
  inverseAccent: ['inverseSurface'],
};

function getLuminance(hexColour) {
  const [red, green, blue] = hexColour.match(/\w\w/g).map((channel) => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findLowContrastPairs(colourPairs) {
  return colourPairs
    .map((pair) => {
      const luminances = pair.map((colour) => getLuminance(colour) + 0.05);
      return { pair, contrast: Math.max(...luminances) / Math.min(...luminances) };
    })
    .filter(({ contrast }) => contrast < MIN_TEXT_CONTRAST);
}

function listTextPairs({ colours }) {
  return Object.entries(BACKGROUNDS_BY_TEXT_COLOUR).flatMap(([text, backgrounds]) =>
    backgrounds.map((background) => [colours[text], colours[background]]),
  );
}

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  const theme = buildAppTheme({ scheme, dynamicPalette: null });
  const palettes = Object.values(theme.notePalettes);

  test('has a text contrast of 4.5', () => {
    expect(findLowContrastPairs(listTextPairs(theme))).toEqual([]);
  });

  test.each(MATERIAL_PRIMARIES)(
    'keeps that contrast with the dynamic colour %s',
    (tone40, tone80) => {
      const dynamicPalette =
        scheme === 'light'
          ? { primary: tone40, onPrimary: '#FFFFFF', inversePrimary: tone80 }
          : { primary: tone80, onPrimary: '#303030', inversePrimary: tone40 };

      const dynamicTheme = buildAppTheme({ scheme, dynamicPalette });

      expect(dynamicTheme.colours.accent).toBe(dynamicPalette.primary);
      expect(findLowContrastPairs(listTextPairs(dynamicTheme))).toEqual([]);
    },
  );

  test('keeps that contrast on the chips of every note colour', () => {
    const pairs = palettes.map((palette) => [palette.foreground, getChipColour(palette)]);

    expect(findLowContrastPairs(pairs)).toEqual([]);
  });

  test('keeps that contrast on the strongest pattern of every note colour', () => {
    const layers = NOTE_PATTERNS.flatMap((pattern) =>
      buildPatternLayers(pattern, { width: 170, height: 120 }),
    );
    const maxOpacity = Math.max(...layers.map((layer) => layer.opacity));

    const pairs = palettes.map(({ fill, foreground }) => [
      foreground,
      blendColours(fill, foreground, maxOpacity),
    ]);

    expect(findLowContrastPairs(pairs)).toEqual([]);
  });
});

test('gives a tag the same colour in any letter case', () => {
  expect(getTagColour('Work')).toBe(getTagColour('work'));
});
