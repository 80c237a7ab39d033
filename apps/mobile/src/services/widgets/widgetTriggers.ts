import { getDayStart } from '../../domain/calendar/monthGrid';
import type { NoteChange } from '../../domain/note/noteChange';
import { combineSubscriptions, type Unsubscribe } from '../../domain/utils/eventEmitter';
import { WIDGET_TYPES, type WidgetType } from '../../domain/widgets/widgetData';
import type { CoreServices } from '../coreServices';

/** Limits redraws during typing, a sync or an import. Leaving the app redraws at once. */
export const WIDGET_REFRESH_DELAY_MS = 2000;

/** Calls `refreshWidgets` now, after note changes, on return to the foreground and at midnight. */
export function startWidgetTriggers(
  { notes, adapters }: CoreServices,
  refreshWidgets: (types: WidgetType[]) => Promise<void>,
): Unsubscribe {
  const staleTypes = new Set<WidgetType>();
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshStaleWidgets(): void {
    clearTimeout(refreshTimer);
    refreshTimer = undefined;
    if (staleTypes.size > 0) refreshWidgets([...staleTypes]).catch(adapters.reportError);
    staleTypes.clear();
  }

  function refreshAllWidgets(): void {
    WIDGET_TYPES.forEach((type) => staleTypes.add(type));
    refreshStaleWidgets();
    const now = adapters.clock.now();
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(refreshAllWidgets, getDayStart(now, 1) - now);
  }

  refreshAllWidgets();
  return combineSubscriptions([
    notes.subscribe((changes) => {
      getAffectedTypes(changes).forEach((type) => staleTypes.add(type));
      // Android suspends timers in the background, where a save or a sync can still finish.
      if (adapters.appLifecycle.getState() === 'background') refreshStaleWidgets();
      else refreshTimer ??= setTimeout(refreshStaleWidgets, WIDGET_REFRESH_DELAY_MS);
    }),
    adapters.appLifecycle.subscribe((state) => {
      if (state === 'foreground') refreshAllWidgets();
      else refreshStaleWidgets();
    }),
    () => clearTimeout(refreshTimer),
    () => clearTimeout(midnightTimer),
  ]);
}

function getAffectedTypes(changes: NoteChange[]): readonly WidgetType[] {
  const hasReminders = changes.some(
    ({ previous, next }) => previous?.reminders.length || next?.reminders.length,
  );
  return hasReminders ? WIDGET_TYPES : ['pinned', 'recent'];
}
