import type { Adapters } from '../adapters';
import { createAiAdapters } from './ai/createAiAdapters';
import { createBackupAdapters } from './backup/createBackupAdapters';
import { createCoreAdapters } from './createCoreAdapters';
import { createExchangeAdapters } from './exchange/createExchangeAdapters';
import { createMediaAdapters } from './media/createMediaAdapters';
import { createPrivacyAdapters } from './privacy/createPrivacyAdapters';
import { createReminderAdapters } from './reminders/createReminderAdapters';
import { createSyncAdapters } from './sync/createSyncAdapters';
import { createThemeAdapters } from './theme/createThemeAdapters';
import { createWidgetAdapters } from './widgets/createWidgetAdapters';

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
