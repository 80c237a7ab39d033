export function createMediaFakes(_core) {
  return {};
}
