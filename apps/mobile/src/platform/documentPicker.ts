export interface PickedFile {
  uri: string;
  fileName: string;
  mime: string;
  /** Null if the provider does not report a size. */
  sizeBytes: number | null;
}

export interface DocumentPicker {
  /** Resolves to an empty array if the user cancels. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
}
