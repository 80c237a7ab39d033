import type { NotePattern } from '../../domain/note/noteStyle';
import {
  buildRange,
  formatPath,
  getNoise,
  type PathLayer,
  type Point,
  type Size,
  traceCircle,
  tracePolyline,
  transformPoint,
} from './pathGeometry';

/** The strongest tint over which text in a note's foreground colour keeps a contrast of 4.5. */
const MAX_OPACITY = 0.18;

const LAYER_BUILDERS: Record<NotePattern, (size: Size) => PathLayer[]> = {
  none: () => [],
  blueprint: buildBlueprint,
  topography: (size) => [{ path: traceTopography(size), strokeWidth: 1, opacity: MAX_OPACITY }],
  mountains: buildMountains,
  // Round caps turn very short dashes into dots.
  dots: (size) => [
    { path: traceRows(size, 14, 8), strokeWidth: 2.4, dashes: [0.1, 13.9], opacity: MAX_OPACITY },
  ],
  grid: (size) => [{ path: traceGrid(size, 18), strokeWidth: 1, opacity: 0.14 }],
  ruled: (size) => [{ path: traceRows(size, 22), strokeWidth: 1, opacity: MAX_OPACITY }],
  waves: (size) => [{ path: traceWaves(size), strokeWidth: 1.2, opacity: 0.16 }],
  honeycomb: (size) => [{ path: traceHoneycomb(size), strokeWidth: 1, opacity: 0.17 }],
  stripes: (size) => [{ path: traceStripes(size), strokeWidth: 6, opacity: 0.08 }],
  confetti: (size) => [
    { path: scatterMotif(size, 25, traceConfettiPiece), strokeWidth: 2.8, opacity: MAX_OPACITY },
  ],
  stars: (size) => [{ path: scatterMotif(size, 31, traceStar), opacity: MAX_OPACITY }],
  leaves: (size) => [
    { path: scatterMotif(size, 36, traceLeaf), strokeWidth: 1, opacity: MAX_OPACITY },
  ],
};

export function buildPatternLayers(pattern: NotePattern, size: Size): PathLayer[] {
  return LAYER_BUILDERS[pattern](size);
}

function traceRows({ width, height }: Size, step: number, offset = 0): string {
  return buildRange(offset || step, height, step)
    .map((y) => formatPath`M${offset} ${y}H${width}`)
    .join('');
}

function traceGrid(size: Size, step: number): string {
  const columns = buildRange(step, size.width, step).map((x) => formatPath`M${x} 0V${size.height}`);
  return traceRows(size, step) + columns.join('');
}

function buildBlueprint(size: Size): PathLayer[] {
  const radius = Math.min(size.width * 0.24, 120);
  const centre: Point = [size.width - radius * 0.75, size.height - radius * 0.75];
  const crosshair = formatPath`M${centre[0] - 5} ${centre[1]}h10m-5 -5v10`;
  const drawing = traceCircle(centre, radius) + traceCircle(centre, radius * 0.55) + crosshair;
  return [
    { path: traceGrid(size, 9), strokeWidth: 0.6, opacity: 0.11 },
    { path: traceGrid(size, 45) + drawing, strokeWidth: 1, opacity: MAX_OPACITY },
  ];
}

function traceTopography({ width, height }: Size): string {
  const interval = Math.max(11, Math.min(width, height) / 17);
  return (
    traceContours([width * 0.88, height - interval], interval, 10) +
    traceContours([0, 0], interval, 5)
  );
}

function traceContours(summit: Point, interval: number, contourCount: number): string {
  const angles = buildRange(0, Math.PI * 2, Math.PI / 40);
  return buildRange(1, contourCount + 1, 1)
    .map((level) => {
      const points = angles.map((angle) => {
        const distortion =
          0.14 * Math.sin(angle * 3 + level * 0.16 + 2.4) +
          0.06 * Math.sin(angle * 5 - level * 0.3);
        return transformPoint([level * interval * (1 + distortion), 0], angle, summit);
      });
      return `${tracePolyline(points)}Z`;
    })
    .join('');
}

/** Ridge points as fractions of the width and of the highest peak. */
const FAR_RIDGE: Point[] = [
  [0, 0.45],
  [0.2, 0.82],
  [0.36, 0.52],
  [0.56, 1],
  [0.8, 0.5],
  [1, 0.74],
];
const NEAR_RIDGE: Point[] = [
  [0, 0.18],
  [0.3, 0.52],
  [0.5, 0.24],
  [0.74, 0.56],
  [1, 0.2],
];

function buildMountains({ width, height }: Size): PathLayer[] {
  const peakHeight = Math.min(height * 0.6, width * 0.5);
  function traceRidge(ridge: Point[]): string {
    const points = ridge.map(([x, y]): Point => [x * width, height - y * peakHeight]);
    return `${tracePolyline([...points, [width, height], [0, height]])}Z`;
  }
  const sun = traceCircle([width * 0.82, height - peakHeight], peakHeight * 0.15);
  return [
    { path: traceRidge(FAR_RIDGE) + sun, opacity: 0.09 },
    { path: traceRidge(NEAR_RIDGE), opacity: 0.1 },
  ];
}

function traceWaves({ width, height }: Size): string {
  const crests = 't18 0'.repeat(Math.ceil(width / 18));
  return buildRange(8, height + 4, 15)
    .map((y) => `M0 ${y}q9 -7 18 0${crests}`)
    .join('');
}

function traceHoneycomb({ width, height }: Size): string {
  // A cell draws its two upper sides and its right side; its neighbours draw the rest.
  const cells = 'l12 -7l12 7v14m0 -14'.repeat(Math.ceil(width / 24) + 1);
  return buildRange(0, height + 7, 21)
    .map((y, rowIndex) => `M${rowIndex % 2 === 0 ? -4 : -16} ${y}${cells}`)
    .join('');
}

function traceStripes({ width, height }: Size): string {
  return buildRange(0, width + height, 18)
    .map((x) => formatPath`M${x + 6} -6l${-height - 12} ${height + 12}`)
    .join('');
}

/** Draws one motif at a random position in each cell of a staggered grid, so that none overlap. */
function scatterMotif(
  { width, height }: Size,
  cellSize: number,
  traceMotif: (centre: Point, variation: number) => string,
): string {
  return buildRange(cellSize / 3, height + cellSize / 3, cellSize)
    .flatMap((y, rowIndex) =>
      buildRange(((rowIndex % 2) * cellSize) / 2, width + cellSize / 3, cellSize).map((x) => {
        const offsetX = (getNoise(x, y, 1) - 0.5) * cellSize * 0.5;
        const offsetY = (getNoise(x, y, 2) - 0.5) * cellSize * 0.5;
        return traceMotif([x + offsetX, y + offsetY], getNoise(x, y, 3));
      }),
    )
    .join('');
}

function traceConfettiPiece(centre: Point, variation: number): string {
  const length = variation < 0.25 ? 0.2 : 5;
  return tracePolyline([centre, transformPoint([length, 0], variation * 40, centre)]);
}

function traceStar([x, y]: Point, variation: number): string {
  const radius = 3 + variation ** 2 * 6;
  const curve = formatPath`Q${x} ${y} `;
  return formatPath`M${x} ${y - radius}${curve}${x + radius} ${y}${curve}${x} ${y + radius}${curve}${x - radius} ${y}${curve}${x} ${y - radius}Z`;
}

function traceLeaf(centre: Point, variation: number): string {
  function formatPoint(x: number, y: number): string {
    const point = transformPoint([x, y], variation * Math.PI * 2, centre);
    return formatPath`${point[0]} ${point[1]}`;
  }
  const base = formatPoint(-8, 0);
  const blade = `M${base}Q${formatPoint(-2, -9)} ${formatPoint(10, 0)}Q${formatPoint(-2, 9)} ${base}`;
  return `${blade}M${formatPoint(-12, 0)}L${formatPoint(4, 0)}`;
}
