import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { PDF_PAGE_MARGIN_PT, type PdfRenderer } from '../pdf-renderer';

/** Android takes its margins from the document's `@page` rule instead. */
const IOS_PAGE_MARGINS = {
  top: PDF_PAGE_MARGIN_PT,
  right: PDF_PAGE_MARGIN_PT,
  bottom: PDF_PAGE_MARGIN_PT,
  left: PDF_PAGE_MARGIN_PT,
};

export const nativePdfRenderer: PdfRenderer = {
  async renderToFile(html, path) {
    const { uri } = await printToFileAsync({ html, margins: IOS_PAGE_MARGINS });
    await new File(uri).move(new File(Paths.document, path), { overwrite: true });
  },
};
