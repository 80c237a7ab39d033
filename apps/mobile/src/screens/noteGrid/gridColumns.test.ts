import { getColumnCount } from './gridColumns';

test.each([
  { width: 320, fontScale: 1, expected: 2 },
  { width: 430, fontScale: 0.8, expected: 2 },
  { width: 834, fontScale: 1, expected: 3 },
  { width: 1366, fontScale: 1, expected: 5 },
  { width: 390, fontScale: 2, expected: 1 },
  { width: 834, fontScale: 2, expected: 2 },
])(
  'has $expected columns at width $width and font scale $fontScale',
  ({ width, fontScale, expected }) => {
    expect(getColumnCount(width, fontScale)).toBe(expected);
  },
);
