import { createCoreFakes } from './createCoreFakes';
import { createSyncFakes } from './sync/createSyncFakes';
import { createMediaFakes } from './media/createMediaFakes';
import { createPrivacyFakes } from './privacy/createPrivacyFakes';
import { createReminderFakes } from './reminders/createReminderFakes';
import { createAiFakes } from './ai/createAiFakes';
import { createBackupFakes } from './backup/createBackupFakes';
import { createExchangeFakes } from './exchange/createExchangeFakes';
import { createWidgetFakes } from './widgets/createWidgetFakes';
import { createThemeFakes } from './theme/createThemeFakes';

export async function createFakeAdapters(options = {}) {
  const core = await createCoreFakes(options);
  return {
    ...core,
    sync: createSyncFakes(core),
    media: createMediaFakes(core),
    reminders: createReminderFakes(core),
    ai: createAiFakes(core),
    backup: createBackupFakes(core),
    exchange: createExchangeFakes(core),
    widgets: createWidgetFakes(core),
    privacy: createPrivacyFakes(),
    theme: createThemeFakes(),
  };
}
