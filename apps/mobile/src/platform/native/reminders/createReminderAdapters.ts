import type { CoreAdapters } from '../../coreAdapters';
import type { ReminderAdapters } from '../../reminders/reminderAdapters';

export function createReminderAdapters(_core: CoreAdapters): ReminderAdapters {
  return {};
}
