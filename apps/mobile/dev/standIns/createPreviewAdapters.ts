import type { Adapters } from '../../src/platform/adapters';
import { createCoreStandIns } from './createCoreStandIns';
import { createSyncStandIns } from './sync/createSyncStandIns';
import { createMediaStandIns } from './media/createMediaStandIns';
import { createPrivacyStandIns } from './privacy/createPrivacyStandIns';
import { createReminderStandIns } from './reminders/createReminderStandIns';
import { createAiStandIns } from './ai/createAiStandIns';
import { createBackupStandIns } from './backup/createBackupStandIns';
import { createExchangeStandIns } from './exchange/createExchangeStandIns';
import { createWidgetStandIns } from './widgets/createWidgetStandIns';
import { createThemeStandIns } from './theme/createThemeStandIns';

export async function createPreviewAdapters(): Promise<Adapters> {
  const core = await createCoreStandIns();
  return {
    ...core,
    sync: createSyncStandIns(core),
    media: createMediaStandIns(core),
    reminders: createReminderStandIns(core),
    ai: createAiStandIns(core),
    backup: createBackupStandIns(core),
    exchange: createExchangeStandIns(core),
    widgets: createWidgetStandIns(core),
    privacy: createPrivacyStandIns(),
    theme: createThemeStandIns(),
  };
}
