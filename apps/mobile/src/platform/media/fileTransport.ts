export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** A `FileStore` path. */
  path: string;
  signal: AbortSignal;
  /** `progress` is from 0 to 1. */
  onProgress(progress: number): void;
}

/** Streams between a file and the network, so no file is ever held in memory. */
export interface FileTransport {
  /** Sends a multipart PUT with the field "file", and resolves to the response's status. */
  uploadFile(request: TransferRequest): Promise<number>;
  /** Rejects unless the whole file was written. A partial file can remain at `path`. */
  downloadFile(request: TransferRequest): Promise<void>;
}
