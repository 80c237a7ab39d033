export function createBackupFakes(_core) {
  return {};
}
