export const PDF_PAGE_MARGIN_PT = 54;

export interface PdfRenderer {
  /** Replaces any file at `path`, a `FileStore` path whose directory exists. */
  renderToFile(html: string, path: string): Promise<void>;
}
