import { type FileStore, runWithOpenFile } from '@/platform/file-store';
import type { PdfRenderer } from '@/platform/pdf-renderer';

/** Writes the HTML itself instead of a PDF. */
export function createFakePdfRenderer(fileStore: FileStore): PdfRenderer {
  return {
    renderToFile: (html, path) =>
      runWithOpenFile(fileStore.openWriter(path), (writer) =>
        writer.appendBytes(new TextEncoder().encode(html)),
      ),
  };
}
