import type { Adapters } from '../../src/platform/adapters';
import { createAiStandIns } from './ai/createAiStandIns';
import { createBackupStandIns } from './backup/createBackupStandIns';
import { createCoreStandIns } from './createCoreStandIns';
import { createExchangeStandIns } from './exchange/createExchangeStandIns';
import { createMediaStandIns } from './media/createMediaStandIns';
import { createPrivacyStandIns } from './privacy/createPrivacyStandIns';
import { createReminderStandIns } from './reminders/createReminderStandIns';
import { createSyncStandIns } from './sync/createSyncStandIns';
import { createThemeStandIns } from './theme/createThemeStandIns';
import { createWidgetStandIns } from './widgets/createWidgetStandIns';

export async function createPreviewAdapters(): Promise<Adapters> {
  const core = await createCoreStandIns();
  return {
    ...core,
    sync: createSyncStandIns(core),
    media: createMediaStandIns(core),
    reminders: createReminderStandIns(core),
    ai: createAiStandIns(core),
    backup: createBackupStandIns(core),
    exchange: createExchangeStandIns(),
    widgets: createWidgetStandIns(),
    privacy: createPrivacyStandIns(),
    theme: createThemeStandIns(),
  };
}
