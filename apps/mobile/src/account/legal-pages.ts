import { openBrowserAsync } from 'expo-web-browser';

import { showToast } from '@/components/toast-store';

export function openLegalPage(apiUrl: string, page: 'agreement' | 'privacy'): void {
  openBrowserAsync(`${apiUrl}/legal/${page}`).catch((error: unknown) => {
    console.warn(`Opening the legal page "${page}" failed`, error);
    showToast("This page can't be opened without a web browser.");
  });
}
