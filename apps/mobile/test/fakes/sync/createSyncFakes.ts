export function createSyncFakes(_core) {
  return {};
}
