import { NOTE_PATTERNS, NOTE_SHAPES } from '../../domain/note/noteStyle';
import { buildPatternLayers } from './patternLayers';
import { SHAPE_DEFINITIONS } from './shapeDefinitions';

// Android's path parser throws on NaN, Infinity and undefined.
const VALID_PATH = /^M[MLHVCQTAZmlhvcqta\d .-]+$/;
const SIZES = [
  { width: 86, height: 64 },
  { width: 173.3333, height: 211.6667 },
  { width: 834, height: 1194 },
];

test.each(NOTE_SHAPES)('draws the %s shape as valid paths at every size', (shape) => {
  const { traceOutline, buildDecoration = () => [] } = SHAPE_DEFINITIONS[shape];

  const paths = SIZES.flatMap((size) => [
    traceOutline(size),
    ...buildDecoration(size).map((layer) => layer.path),
  ]);

  expect(paths.filter((path) => !VALID_PATH.test(path))).toEqual([]);
});

test.each(NOTE_PATTERNS)(
  'draws the %s pattern as at most two valid paths at every size',
  (pattern) => {
    for (const size of SIZES) {
      const layers = buildPatternLayers(pattern, size);

      expect(layers.length).toBeLessThanOrEqual(2);
      expect(layers.filter((layer) => !VALID_PATH.test(layer.path))).toEqual([]);
    }
  },
);
