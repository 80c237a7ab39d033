export interface Size {
  width: number;
  height: number;
}

export type Point = readonly [x: number, y: number];

/** Colour roles that `PathLayers` resolves against the note's palette and the theme. */
export type LayerPaint = 'foreground' | 'accent' | 'fold' | 'tape' | 'gloss' | 'wire' | 'hole';

/** One SVG path of a shape or pattern. It is stroked if it has `strokeWidth`, otherwise filled. */
export interface PathLayer {
  path: string;
  /** The default is `foreground`. */
  paint?: LayerPaint;
  opacity?: number;
  strokeWidth?: number;
  dashes?: number[];
}

function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

/** A template tag for path data. It rounds numbers, which keeps the strings quick to parse. */
export function formatPath(commands: TemplateStringsArray, ...values: (number | string)[]): string {
  const formattedValues = values.map((value) =>
    typeof value === 'number' ? roundCoordinate(value) : value,
  );
  return String.raw(commands, ...formattedValues);
}

/** Returns `start`, `start + step` and so on, while below `end`. */
export function buildRange(start: number, end: number, step: number): number[] {
  const length = Math.max(0, Math.ceil((end - start) / step));
  return Array.from({ length }, (_, index) => start + index * step);
}

/** Returns a repeatable pseudo-random number from 0 to 1, so artwork never changes on a render. */
export function getNoise(x: number, y: number, seed = 0): number {
  const value = Math.sin(x * 12.9898 + y * 78.233 + seed * 37.719) * 43758.5453;
  return value - Math.floor(value);
}

export function tracePolyline(points: Point[]): string {
  return points.map(([x, y], index) => formatPath`${index === 0 ? 'M' : 'L'}${x} ${y}`).join('');
}

export function traceCircle([x, y]: Point, radius: number): string {
  const arc = formatPath`a${radius} ${radius} 0 1 0`;
  return formatPath`M${x - radius} ${y}${arc} ${radius * 2} 0${arc} ${-radius * 2} 0Z`;
}

/** Continues a clockwise outline with a convex corner that ends at `x`, `y`. */
export function traceCorner(radius: number, x: number, y: number): string {
  return formatPath`A${radius} ${radius} 0 0 1 ${x} ${y}`;
}

export function traceRoundedRectangle({ width, height }: Size, radius: number): string {
  return [
    formatPath`M${radius} 0H${width - radius}${traceCorner(radius, width, radius)}`,
    formatPath`V${height - radius}${traceCorner(radius, width - radius, height)}`,
    formatPath`H${radius}${traceCorner(radius, 0, height - radius)}`,
    formatPath`V${radius}${traceCorner(radius, radius, 0)}Z`,
  ].join('');
}

/** Rotates `point` by `angle` radians about the origin, then moves it by `offset`. */
export function transformPoint([x, y]: Point, angle: number, offset: Point): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return [offset[0] + x * cosine - y * sine, offset[1] + x * sine + y * cosine];
}
