const BYTE_UNITS = ['B', 'KB', 'MB', 'GB'];

/** "812 B", "1.4 MB" or "100 MB", in multiples of 1,024. */
export function formatByteCount(byteCount: number): string {
  const exponent = Math.min(
    BYTE_UNITS.length - 1,
    Math.floor(Math.log2(Math.max(1, byteCount)) / 10),
  );
  const value = byteCount / 1024 ** exponent;
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${BYTE_UNITS[exponent]}`;
}

/** "0:07", "24:10" or "1:00:00". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
