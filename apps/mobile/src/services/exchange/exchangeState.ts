import type { TaskStatus } from '../../domain/utils/taskContext';
import type { CoreServices } from '../coreServices';
import type { MediaService } from '../media/mediaService';
import type { ExportReport } from './export/writeExportFile';
import type { ImportReport } from './import/importReport';

export interface ExchangeDependencies extends CoreServices {
  media: MediaService;
}

export interface ImportResult {
  type: 'import';
  outcome: 'completed' | 'cancelled' | 'failed';
  report: ImportReport;
}

export type ExchangeResult =
  | ImportResult
  | { type: 'export'; report: ExportReport }
  /** There are private notes, and the device was not unlocked. */
  | { type: 'exportLocked'; message: string }
  | { type: 'exportFailed' };

export interface ExchangeState {
  /** Null unless an import or export is running. */
  status: TaskStatus | null;
  result: ExchangeResult | null;
}
