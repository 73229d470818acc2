export interface PickedDocument {
  /** The display name, including any extension. It is not safe to use as a path. */
  name: string;
  /** 0 when the document's provider does not report a size. */
  sizeBytes: number;
  /** Stores the content at a `FileStore` path whose directory exists. Call it at most once. */
  saveToPath(path: string): Promise<void>;
}

export interface DocumentPicker {
  /** Resolves to an empty array when the user cancels. */
  pickDocuments(): Promise<PickedDocument[]>;
}
