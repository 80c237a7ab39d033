import { combineSubscriptions, type Unsubscribe } from '../domain/eventEmitter';
import type { Services } from './createServices';

/** Starts the work that runs while the app is open, and returns the function that stops it. */
export function startServices(services: Services): Unsubscribe {
  const { sync, media, reminders, ai, backup, exchange, widgets } = services;
  const subscriptions = [sync, media, reminders, ai, backup, exchange, widgets].map((service) =>
    service.start(),
  );
  return combineSubscriptions([...subscriptions, startTrashPurge(services)]);
}

/** The system's periodic background task. It only reads notes. */
export async function runBackgroundTasks({
  reminders,
  widgets,
  backup,
  adapters,
}: Services): Promise<void> {
  for (const service of [reminders, widgets, backup]) {
    await service.runBackgroundTask().catch(adapters.reportError);
  }
}

/** The server times the purge of a synced note, because a device's clock can be wrong. */
function startTrashPurge({ account, noteActions, adapters }: Services): Unsubscribe {
  function purgeIfSignedOut(): void {
    if (!account.isSignedIn()) noteActions.purgeExpiredTrash().catch(adapters.reportError);
  }
  purgeIfSignedOut();
  return adapters.appLifecycle.subscribe((state) => {
    if (state === 'foreground') purgeIfSignedOut();
  });
}
