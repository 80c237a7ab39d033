import { type Database, openDatabase } from '../database/database';
import { getDeviceValue, setDeviceValue } from '../database/deviceState';
import { updateMediaReferences } from '../database/media/updateMediaReferences';
import { updateReminderIndex } from '../database/reminders/updateReminderIndex';
import { updateOutbox } from '../database/sync/updateOutbox';
import type { Adapters } from '../platform/adapters';
import { createNoteOpener, type NoteOpener } from '../stores/noteOpener';
import { createToastPresenter, type ToastPresenter } from '../stores/toastPresenter';
import {
  createHistoryHook,
  createHistoryService,
  type HistoryService,
} from './history/historyService';
import { createNoteActions, type NoteActions } from './notes/noteActions';
import { createNoteRepository, type NoteRepository } from './notes/noteRepository';
import { createTagService, type TagService } from './notes/tagService';
import { createPrivacyService, type PrivacyService } from './privacy/privacyService';
import { loadSettingsService, type SettingsService } from './settings/settingsService';

/** The services that every feature builds on. */
export interface CoreServices {
  adapters: Adapters;
  database: Database;
  deviceId: string;
  notes: NoteRepository;
  noteActions: NoteActions;
  tags: TagService;
  history: HistoryService;
  privacy: PrivacyService;
  settings: SettingsService;
  toasts: ToastPresenter;
  noteOpener: NoteOpener;
}

const DEVICE_ID_KEY = 'deviceId';

export async function createCoreServices(adapters: Adapters): Promise<CoreServices> {
  const [database, settings] = await Promise.all([
    openDatabase(adapters.sqlDriver),
    loadSettingsService(adapters.settingsStorage),
  ]);
  const deviceId = await loadDeviceId(database, adapters);
  const notes = createNoteRepository({
    database,
    clock: adapters.clock,
    deviceId,
    writeHooks: [
      updateOutbox,
      updateMediaReferences,
      updateReminderIndex,
      createHistoryHook(adapters.clock),
    ],
  });
  return {
    adapters,
    database,
    deviceId,
    notes,
    noteActions: createNoteActions(notes, adapters),
    tags: createTagService(database, notes),
    history: createHistoryService(database, notes, adapters),
    privacy: createPrivacyService(adapters),
    settings,
    toasts: createToastPresenter(adapters.reportError),
    noteOpener: createNoteOpener(),
  };
}

/** iOS copies the database, but not the secure store, to a device that is set up from a backup. */
async function loadDeviceId(
  database: Database,
  { secureStorage, generateId, reportError }: Adapters,
): Promise<string> {
  const storedId = await database.read((connection) => getDeviceValue(connection, DEVICE_ID_KEY));
  const secureId = await secureStorage.getItem(DEVICE_ID_KEY).catch(() => storedId);
  if (storedId !== null && storedId === secureId) return storedId;
  const deviceId = generateId();
  await secureStorage.setItem(DEVICE_ID_KEY, deviceId).catch(reportError);
  await database.write((connection) => setDeviceValue(connection, DEVICE_ID_KEY, deviceId));
  return deviceId;
}
