import type { Unsubscribe } from '../../domain/eventEmitter';
import type { CoreServices } from '../coreServices';
import type { ReminderService } from '../reminders/reminderService';

export interface WidgetService {
  start(): Unsubscribe;
  runBackgroundTask(): Promise<void>;
}

export interface WidgetDependencies extends CoreServices {
  reminders: ReminderService;
}

export function createWidgetService(_dependencies: WidgetDependencies): WidgetService {
  return { start: () => () => undefined, runBackgroundTask: async () => undefined };
}
