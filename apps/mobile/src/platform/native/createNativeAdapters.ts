import type { Adapters } from '../adapters';
import { createCoreAdapters } from './createCoreAdapters';
import { createSyncAdapters } from './sync/createSyncAdapters';
import { createMediaAdapters } from './media/createMediaAdapters';
import { createPrivacyAdapters } from './privacy/createPrivacyAdapters';
import { createReminderAdapters } from './reminders/createReminderAdapters';
import { createAiAdapters } from './ai/createAiAdapters';
import { createBackupAdapters } from './backup/createBackupAdapters';
import { createExchangeAdapters } from './exchange/createExchangeAdapters';
import { createWidgetAdapters } from './widgets/createWidgetAdapters';
import { createThemeAdapters } from './theme/createThemeAdapters';

export async function createNativeAdapters(): Promise<Adapters> {
  const core = await createCoreAdapters();
  return {
    ...core,
    sync: createSyncAdapters(),
    media: createMediaAdapters(core),
    reminders: createReminderAdapters(core),
    ai: createAiAdapters(core),
    backup: createBackupAdapters(core),
    exchange: createExchangeAdapters(core),
    widgets: createWidgetAdapters(core),
    privacy: createPrivacyAdapters(),
    theme: createThemeAdapters(),
  };
}
