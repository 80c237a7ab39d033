import {
  buildRange,
  formatPath,
  getNoise,
  type PathLayer,
  type Point,
  type Size,
  traceCircle,
  tracePolyline,
  traceRoundedRectangle,
  transformPoint,
} from './pathGeometry';
import { CURL_SIZE, FOLD_SIZE, TICKET_STUB_HEIGHT } from './shapeOutlines';

export const GLASS_RADIUS = 20;

function buildTearLine(startX: number, endX: number, y: number): PathLayer {
  return {
    path: formatPath`M${startX} ${y}H${endX}`,
    strokeWidth: 1,
    dashes: [3, 4],
    opacity: 0.5,
  };
}

export function decorateStickyNote({ width, height }: Size): PathLayer[] {
  const curl = [
    formatPath`M${width} ${height - CURL_SIZE}`,
    formatPath`Q${width - 5} ${height - 5} ${width - CURL_SIZE - 4} ${height}`,
    formatPath`Q${width - 19} ${height - 7} ${width - 18} ${height - 19}`,
    formatPath`Q${width - 7} ${height - 17} ${width} ${height - CURL_SIZE}Z`,
  ].join('');
  return [
    { path: formatPath`M0 0H${width}V12H0Z`, opacity: 0.11 },
    { path: curl, paint: 'fold' },
  ];
}

export function decoratePerforatedPaper({ width }: Size): PathLayer[] {
  return [buildTearLine(2, width - 2, 14)];
}

export function decorateFrostedGlass(size: Size): PathLayer[] {
  const { width } = size;
  const reflections = formatPath`M${width - 66} 0h22l44 44v22ZM${width - 37} 0h7l30 30v7Z`;
  return [
    { path: reflections, paint: 'gloss', opacity: 0.3 },
    { path: traceRoundedRectangle(size, GLASS_RADIUS), paint: 'gloss', strokeWidth: 1.5 },
  ];
}

export function decorateWashiTape({ width }: Size): PathLayer[] {
  function traceOnTape(points: Point[]): string {
    return `${tracePolyline(points.map((point) => transformPoint(point, -0.06, [width / 2, 3])))}Z`;
  }
  const rightEnd = buildRange(-9, 10, 3).map((y, index): Point => [index % 2 === 0 ? 36 : 33.5, y]);
  const leftEnd = rightEnd.map(([x, y]): Point => [-x, -y]);
  const stripes = buildRange(-31, 24, 12.5).map((x) =>
    traceOnTape([
      [x, 9],
      [x + 7, -9],
      [x + 12, -9],
      [x + 5, 9],
    ]),
  );
  return [
    { path: traceOnTape([...rightEnd, ...leftEnd]), paint: 'tape', opacity: 0.92 },
    { path: stripes.join(''), paint: 'gloss', opacity: 0.55 },
  ];
}

export function decorateFoldedCorner({ width }: Size): PathLayer[] {
  return [
    { path: formatPath`M${width - FOLD_SIZE} 0V${FOLD_SIZE - 6}q0 6 6 6H${width}Z`, paint: 'fold' },
  ];
}

export function decorateTicket({ width, height }: Size): PathLayer[] {
  const barcode = buildRange(-28, 28, 4).map((offset) => {
    const barWidth = getNoise(offset, 2) < 0.55 ? 1 : 2.6;
    return formatPath`M${width / 2 + offset} ${height - 18}h${barWidth}v10h${-barWidth}Z`;
  });
  return [
    buildTearLine(12, width - 12, height - TICKET_STUB_HEIGHT),
    { path: barcode.join(''), opacity: 0.4 },
  ];
}

export function decorateSpiralNotebook({ height }: Size): PathLayer[] {
  const ringSpacing = 18;
  const margin = 12 + ((height - 24) % ringSpacing) / 2;
  const ringPositions = buildRange(margin, height - 11, ringSpacing);
  return [
    { path: ringPositions.map((y) => traceCircle([11, y], 3.2)).join(''), paint: 'hole' },
    {
      path: ringPositions
        .map((y) => formatPath`M11 ${y}c-5 -3 -15 -3 -14 1q0.5 1.6 2.6 1.8`)
        .join(''),
      paint: 'wire',
      strokeWidth: 2,
    },
  ];
}

export function decoratePostageStamp({ width, height }: Size): PathLayer[] {
  return [{ path: formatPath`M9 9H${width - 9}V${height - 9}H9Z`, strokeWidth: 1, opacity: 0.4 }];
}
