import { createAiFakes } from './ai/createAiFakes';
import { createBackupFakes } from './backup/createBackupFakes';
import { createCoreFakes } from './createCoreFakes';
import { createExchangeFakes } from './exchange/createExchangeFakes';
import { createMediaFakes } from './media/createMediaFakes';
import { createPrivacyFakes } from './privacy/createPrivacyFakes';
import { createReminderFakes } from './reminders/createReminderFakes';
import { createSyncFakes } from './sync/createSyncFakes';
import { createThemeFakes } from './theme/createThemeFakes';
import { createWidgetFakes } from './widgets/createWidgetFakes';

export async function createFakeAdapters(options = {}) {
  const core = await createCoreFakes(options);
  return {
    ...core,
    sync: createSyncFakes(core),
    media: createMediaFakes(core),
    reminders: createReminderFakes(core),
    ai: createAiFakes(core),
    backup: createBackupFakes(core),
    exchange: createExchangeFakes(),
    widgets: createWidgetFakes(),
    privacy: createPrivacyFakes(),
    theme: createThemeFakes(),
  };
}
