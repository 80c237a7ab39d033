import isEqual from 'fast-deep-equal';

import { selectRecentPreviews } from '../../database/widgets/selectRecentPreviews';
import { getDayStart } from '../../domain/calendar/monthGrid';
import { buildNotePreview, type NotePreview } from '../../domain/note/notePreview';
import type { Timestamp } from '../../domain/note/noteSnapshot';
import { UserFacingError } from '../../domain/userFacingError';
import type { Unsubscribe } from '../../domain/utils/eventEmitter';
import { createTaskQueue } from '../../domain/utils/taskQueue';
import {
  getReminderPeriod,
  type PinnedSource,
  RECENT_NOTE_COUNT,
  type WidgetSource,
} from '../../domain/widgets/buildWidgetData';
import { buildWidgetTimeline } from '../../domain/widgets/buildWidgetTimeline';
import {
  WIDGET_TYPES,
  type WidgetTimeline,
  type WidgetType,
} from '../../domain/widgets/widgetData';
import type { WidgetInstance } from '../../platform/widgets/widgetAdapters';
import type { CoreServices } from '../coreServices';
import type { ReminderService } from '../reminders/reminderService';
import { startWidgetTriggers } from './widgetTriggers';

export interface PinnedWidgetConfig {
  widgetId: number;
  /** Null until the user chooses a note. */
  noteId: string | null;
  /** Null if the note is trashed or deleted. */
  note: NotePreview | null;
}

export interface WidgetService {
  /** False on iOS, where only the home screen adds widgets. */
  canRequestWidget: boolean;
  /** Asks the launcher to offer the widget to the user. */
  requestWidget(type: WidgetType): Promise<void>;
  listPinnedWidgets(): Promise<PinnedWidgetConfig[]>;
  setPinnedNote(widgetId: number, noteId: string): Promise<void>;
  /** Draws the widget even if its data is unchanged, as the system requires after a resize. */
  redrawWidget(widgetId: number): Promise<void>;
  deleteWidgetConfig(widgetId: number): Promise<void>;
  start(): Unsubscribe;
  runBackgroundTask(): Promise<void>;
}

export interface WidgetDependencies extends CoreServices {
  reminders: ReminderService;
}

export function createWidgetService(dependencies: WidgetDependencies): WidgetService {
  const { adapters, database, notes, reminders } = dependencies;
  const { clock, deviceInfo, settingsStorage } = adapters;
  const { host } = adapters.widgets;
  const drawnTimelines = new Map<number, WidgetTimeline>();
  // Refreshes run in order, so older data never replaces newer data.
  const enqueueRefresh = createTaskQueue();

  async function loadPinnedSource(widgetId: number): Promise<PinnedSource> {
    const noteId = await settingsStorage.getItem(getNoteIdKey(widgetId));
    const note = noteId === null ? null : await notes.getNote(noteId);
    return { type: 'pinned', widgetId, noteId, note: note?.state === 'trashed' ? null : note };
  }

  async function loadSource(
    { widgetId, type }: WidgetInstance,
    now: Timestamp,
  ): Promise<WidgetSource> {
    if (type === 'pinned') return loadPinnedSource(widgetId);
    if (type === 'recent') {
      return {
        type,
        notes: await database.read((connection) =>
          selectRecentPreviews(connection, RECENT_NOTE_COUNT),
        ),
      };
    }
    const lastDay = getDayStart(now, host.futureDayCount);
    const { end } = getReminderPeriod(type, lastDay, deviceInfo.getLocaleSettings());
    const occurrences = await reminders.listOccurrences({ start: getDayStart(now), end });
    return { type, occurrences, maxRowCount: host.maxRowCount };
  }

  async function refreshWidget(widget: WidgetInstance): Promise<void> {
    const now = clock.now();
    const source = await loadSource(widget, now);
    const timeline = buildWidgetTimeline(
      source,
      now,
      deviceInfo.getLocaleSettings(),
      host.futureDayCount,
    );
    if (isEqual(timeline, drawnTimelines.get(widget.widgetId))) return;
    await host.drawWidget(widget, timeline);
    drawnTimelines.set(widget.widgetId, timeline);
  }

  function refreshWidgets(types: readonly WidgetType[]): Promise<void> {
    return enqueueRefresh(async () => {
      for (const widget of await host.listWidgets()) {
        if (types.includes(widget.type)) await refreshWidget(widget).catch(adapters.reportError);
      }
    });
  }

  function redrawWidget(widgetId: number): Promise<void> {
    return enqueueRefresh(async () => {
      drawnTimelines.delete(widgetId);
      const widget = (await host.listWidgets()).find((instance) => instance.widgetId === widgetId);
      if (widget) await refreshWidget(widget);
    });
  }

  return {
    canRequestWidget: host.requestWidget !== null,
    async requestWidget(type) {
      if (await host.requestWidget?.(type)) return;
      throw new UserFacingError(
        'Your home screen doesn’t let apps add widgets. Add it from the home screen instead.',
      );
    },
    async listPinnedWidgets() {
      const widgets = (await host.listWidgets()).filter(({ type }) => type === 'pinned');
      return Promise.all(
        widgets.map(async ({ widgetId }) => {
          const { noteId, note } = await loadPinnedSource(widgetId);
          return { widgetId, noteId, note: note && buildNotePreview(note) };
        }),
      );
    },
    async setPinnedNote(widgetId, noteId) {
      await settingsStorage.setItem(getNoteIdKey(widgetId), noteId);
      await redrawWidget(widgetId);
    },
    redrawWidget,
    deleteWidgetConfig: (widgetId) => settingsStorage.removeItem(getNoteIdKey(widgetId)),
    start: () => startWidgetTriggers(dependencies, refreshWidgets),
    runBackgroundTask: () => refreshWidgets(WIDGET_TYPES),
  };
}

function getNoteIdKey(widgetId: number): string {
  return `widgets.${widgetId}.noteId`;
}
