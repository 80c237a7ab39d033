export function createThemeFakes(_core) {
  return {};
}
