import type { Adapters } from '../platform/adapters';
import { TEMPORARY_DIRECTORY } from '../platform/fileStore';
import { type AccountService, createAccountService } from './account/accountService';
import { type AiService, createAiService } from './ai/aiService';
import { type BackupService, createBackupService } from './backup/backupService';
import { type CoreServices, createCoreServices } from './coreServices';
import { createEditorService, type EditorService } from './editor/editorService';
import { createExchangeService, type ExchangeService } from './exchange/exchangeService';
import { createMediaService, type MediaService } from './media/mediaService';
import { createReminderService, type ReminderService } from './reminders/reminderService';
import { createSyncService, type SyncService } from './sync/syncService';
import { createWidgetService, type WidgetService } from './widgets/widgetService';

export interface Services extends CoreServices {
  editor: EditorService;
  account: AccountService;
  sync: SyncService;
  media: MediaService;
  reminders: ReminderService;
  ai: AiService;
  backup: BackupService;
  exchange: ExchangeService;
  widgets: WidgetService;
}

/** Opens the database and builds the services. Nothing runs by itself until `startServices`. */
export async function createServices(adapters: Adapters): Promise<Services> {
  await adapters.fileStore.deleteDirectory(TEMPORARY_DIRECTORY).catch(adapters.reportError);
  const core = await createCoreServices(adapters);
  const account = await createAccountService(core);
  const sync = createSyncService({ ...core, account });
  const media = createMediaService({ ...core, account, sync });
  const reminders = createReminderService(core);
  return {
    ...core,
    account,
    sync,
    media,
    reminders,
    editor: createEditorService({ ...core, media }),
    ai: createAiService({ ...core, account, media }),
    backup: await createBackupService({ ...core, account, media }),
    exchange: createExchangeService({ ...core, media }),
    widgets: createWidgetService({ ...core, reminders }),
  };
}
