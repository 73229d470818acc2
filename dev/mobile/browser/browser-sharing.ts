import type { Sharing } from '@/platform/sharing';

import { readBrowserFile } from './browser-file-store';

export async function downloadBrowserFile(path: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await readBrowserFile(path));
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
}

/** A page cannot write a PDF, so the preview's PDF files hold HTML for the browser to print. */
async function printHtmlFile(path: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.srcdoc = await (await readBrowserFile(path)).text();
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

export const browserSharing: Sharing = {
  shareFile: (path) => (path.endsWith('.pdf') ? printHtmlFile(path) : downloadBrowserFile(path)),
  copyText: (text) => navigator.clipboard.writeText(text),
};
