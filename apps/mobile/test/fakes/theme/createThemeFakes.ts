/** Only screens use the theme adapters, and Jest renders none. */
export function createThemeFakes() {
  return {};
}
