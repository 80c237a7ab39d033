import type { Unsubscribe } from '../../domain/eventEmitter';
import type { CoreServices } from '../coreServices';

export interface ReminderService {
  start(): Unsubscribe;
  runBackgroundTask(): Promise<void>;
}

export function createReminderService(_dependencies: CoreServices): ReminderService {
  return { start: () => () => undefined, runBackgroundTask: async () => undefined };
}
