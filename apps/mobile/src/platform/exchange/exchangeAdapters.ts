import type { Unsubscribe } from '../../domain/utils/eventEmitter';
import type { PickedFile } from '../documentPicker';

export interface IncomingShare {
  /** The title of a shared page, or the subject of a message. */
  subject?: string;
  /** Text and web addresses. */
  texts: string[];
  files: PickedFile[];
}

/** Holds the latest content that another app shared, until it is cleared. */
export interface ShareInbox {
  hasShare(): boolean;
  readShare(): Promise<IncomingShare>;
  /** Also deletes the shared files. */
  clearShare(): void;
  /** Calls `listener` when a share may have arrived while the app is running. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface ExchangeAdapters {
  shareInbox: ShareInbox;
}
