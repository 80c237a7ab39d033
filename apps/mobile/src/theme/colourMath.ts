const CHANNEL_OFFSETS = [1, 3, 5];

function parseChannel(hexColour: string, offset: number): number {
  return parseInt(hexColour.slice(offset, offset + 2), 16);
}

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0').toUpperCase();
}

/** Adds an alpha channel to a `#RRGGBB` colour. `opacity` is from 0 to 1. */
export function applyOpacity(hexColour: string, opacity: number): string {
  return `${hexColour}${formatChannel(opacity * 255)}`;
}

/** Returns the opaque result of painting `overlay` at `opacity` over `base`. */
export function blendColours(base: string, overlay: string, opacity: number): string {
  const channels = CHANNEL_OFFSETS.map((offset) =>
    formatChannel(
      parseChannel(base, offset) * (1 - opacity) + parseChannel(overlay, offset) * opacity,
    ),
  );
  return `#${channels.join('')}`;
}
