export function createReminderFakes(_core) {
  return {};
}
