import type { AiAdapters } from './ai/aiAdapters';
import type { BackupAdapters } from './backup/backupAdapters';
import type { CoreAdapters } from './coreAdapters';
import type { ExchangeAdapters } from './exchange/exchangeAdapters';
import type { MediaAdapters } from './media/mediaAdapters';
import type { PrivacyAdapters } from './privacy/privacyAdapters';
import type { ReminderAdapters } from './reminders/reminderAdapters';
import type { SyncAdapters } from './sync/syncAdapters';
import type { ThemeAdapters } from './theme/themeAdapters';
import type { WidgetAdapters } from './widgets/widgetAdapters';

/** Every device capability that the app uses. Each entry point supplies its own set. */
export interface Adapters extends CoreAdapters {
  sync: SyncAdapters;
  media: MediaAdapters;
  reminders: ReminderAdapters;
  ai: AiAdapters;
  backup: BackupAdapters;
  exchange: ExchangeAdapters;
  widgets: WidgetAdapters;
  privacy: PrivacyAdapters;
  theme: ThemeAdapters;
}
