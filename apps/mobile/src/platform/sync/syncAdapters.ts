import type { AxiosAdapter } from 'axios';

export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection cannot be opened. */
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  /** The listener receives nothing after this call. */
  close(): void;
}

export interface Transport {
  sendRequest: AxiosAdapter;
  openSocket(url: string, listener: SocketListener): Socket;
}

export interface SyncAdapters extends Transport {
  /** Null if the build has none, so that the user must enter an address. */
  defaultServerUrl: string | null;
}
