import { buildRange, formatPath, getNoise, type Size, traceCorner } from './pathGeometry';

// Every outline runs clockwise from the top left corner.

export const CURL_SIZE = 26;
export const FOLD_SIZE = 24;
export const TICKET_STUB_HEIGHT = 26;
export const BUBBLE_TAIL_HEIGHT = 10;

function traceTopEdge(width: number, radius: number): string {
  return formatPath`M0 ${radius}${traceCorner(radius, radius, 0)}H${width - radius}${traceCorner(radius, width, radius)}`;
}

function traceBottomEdge({ width, height }: Size, radius: number): string {
  return formatPath`V${height - radius}${traceCorner(radius, width - radius, height)}H${radius}${traceCorner(radius, 0, height - radius)}`;
}

/** Continues an outline by `deltaX`, `deltaY` with evenly spaced semicircular notches. */
function traceNotchedEdge(deltaX: number, deltaY: number): string {
  const length = Math.hypot(deltaX, deltaY);
  const notchCount = Math.max(1, Math.round(length / 12));
  const stepX = deltaX / notchCount;
  const stepY = deltaY / notchCount;
  const radius = length / notchCount / 4;
  const margin = formatPath`l${stepX / 4} ${stepY / 4}`;
  return formatPath`${margin}a${radius} ${radius} 0 0 0 ${stepX / 2} ${stepY / 2}${margin}`.repeat(
    notchCount,
  );
}

export function traceStickyNote({ width, height }: Size): string {
  return formatPath`M0 0H${width}V${height - CURL_SIZE}Q${width - 5} ${height - 5} ${width - CURL_SIZE - 4} ${height}H0Z`;
}

export function tracePerforatedPaper(size: Size): string {
  return `M0 0${traceNotchedEdge(size.width, 0)}${traceBottomEdge(size, 6)}Z`;
}

export function traceFoldedCorner(size: Size): string {
  return formatPath`M0 10${traceCorner(10, 10, 0)}H${size.width - FOLD_SIZE}L${size.width} ${FOLD_SIZE}${traceBottomEdge(size, 10)}Z`;
}

export function traceTornEdge({ width, height }: Size): string {
  const tear = buildRange(0, width, 6).map((distance, index) => {
    const depth = getNoise(index, 1) * 5 + (Math.sin(distance / 13) + 1) * 2;
    return formatPath`L${width - distance} ${height - depth}`;
  });
  return formatPath`${traceTopEdge(width, 5)}${tear.join('')}L0 ${height - 3}Z`;
}

export function traceTicket(size: Size): string {
  const notchY = size.height - TICKET_STUB_HEIGHT;
  return [
    traceTopEdge(size.width, 12),
    formatPath`V${notchY - 7}a7 7 0 0 0 0 14`,
    traceBottomEdge(size, 12),
    formatPath`V${notchY + 7}a7 7 0 0 0 0 -14Z`,
  ].join('');
}

export function traceSpeechBubble({ width, height }: Size): string {
  const radius = 20;
  const bottom = height - BUBBLE_TAIL_HEIGHT;
  return [
    traceTopEdge(width, radius),
    formatPath`V${bottom - radius}${traceCorner(radius, width - radius, bottom)}`,
    formatPath`H44Q33 ${height} 18 ${height + 1}Q25 ${height - 4} 24 ${bottom}`,
    formatPath`H${radius}${traceCorner(radius, 0, bottom - radius)}Z`,
  ].join('');
}

export function tracePostageStamp({ width, height }: Size): string {
  // The absolute lines cancel the rounding error that the relative notches accumulate.
  return [
    formatPath`M0 0${traceNotchedEdge(width, 0)}`,
    formatPath`L${width} 0${traceNotchedEdge(0, height)}`,
    formatPath`L${width} ${height}${traceNotchedEdge(-width, 0)}`,
    formatPath`L0 ${height}${traceNotchedEdge(0, -height)}Z`,
  ].join('');
}
