export function createAiFakes(_core) {
  return {};
}
