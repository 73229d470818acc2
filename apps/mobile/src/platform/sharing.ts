export interface Sharing {
  /** Opens the share sheet for a `FileStore` path. The receiver may read the file afterwards. */
  shareFile(path: string): Promise<void>;
  copyText(text: string): Promise<void>;
}
