import { combineSubscriptions, type Unsubscribe } from '../domain/utils/eventEmitter';
import { startDraftCleanup } from './canvas/drawingDraft';
import type { Services } from './createServices';

/** Starts the work that runs while the app is open, and returns the function that stops it. */
export function startServices(services: Services): Unsubscribe {
  const { privacy, sync, media, reminders, ai, backup, exchange, widgets } = services;
  const subscriptions = [privacy, sync, media, reminders, ai, backup, exchange, widgets].map(
    (service) => service.start(),
  );
  return combineSubscriptions([
    ...subscriptions,
    startPurging(services),
    startDraftCleanup(services),
  ]);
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

function startPurging({ account, noteActions, history, adapters }: Services): Unsubscribe {
  function purgeExpiredData(): void {
    history.purgeExpiredVersions().catch(adapters.reportError);
    // The server times the purge of a synced note, because a device's clock can be wrong.
    if (!account.isSignedIn()) noteActions.purgeExpiredTrash().catch(adapters.reportError);
  }
  purgeExpiredData();
  return adapters.appLifecycle.subscribe((state) => {
    if (state === 'foreground') purgeExpiredData();
  });
}
