export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** The receiving app sees the last segment of `uri` as the file's name. */
  shareFile(uri: string, mime: string): Promise<void>;
}
