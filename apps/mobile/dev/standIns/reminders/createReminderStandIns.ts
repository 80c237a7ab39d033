import type { CoreAdapters } from '../../../src/platform/coreAdapters';
import type { ReminderAdapters } from '../../../src/platform/reminders/reminderAdapters';

export function createReminderStandIns(_core: CoreAdapters): ReminderAdapters {
  return {};
}
