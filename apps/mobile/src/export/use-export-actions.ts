import { type SheetAction, showActionSheet } from '@/components/action-sheet-store';
import { hideToast, showErrorToast, showToast } from '@/components/toast-store';
import { useServices } from '@/platform/services';
import type { Recording } from '@/storage/schema/recordings';
import { useLibrary } from '@/storage/use-library';

import {
  CLIPBOARD_OPTIONS,
  type ExportOption,
  FILE_OPTIONS,
  getContentAvailability,
  MISSING_CONTENT_HINTS,
} from './export-options';
import { exportFile, type ExportFormat, exportText, type TextFormat } from './export-recording';

type ExportActions = Record<'export' | 'copy', SheetAction>;

/** Returns the function that builds a recording's Export and Copy rows for an action sheet. */
export function useExportActions(): (recording: Recording) => ExportActions {
  const { pdfRenderer, sharing } = useServices();
  const library = useLibrary();

  async function shareFile(recording: Recording, { format }: ExportOption<ExportFormat>) {
    showToast('Preparing the file…');
    const path = await exportFile(library, pdfRenderer, recording, format);
    hideToast();
    await sharing.shareFile(path);
  }

  async function copyText(recording: Recording, { format, title }: ExportOption<TextFormat>) {
    await sharing.copyText(await exportText(library.database, recording, format));
    showToast(`${title} copied`);
  }

  async function showOptions<Format extends ExportFormat>(
    title: string,
    recording: Recording,
    options: ExportOption<Format>[],
    onSelect: (recording: Recording, option: ExportOption<Format>) => Promise<void>,
  ) {
    const availability = await getContentAvailability(library.database, recording.id);
    const actions = options.map((option): SheetAction => {
      const isAvailable = availability[option.contentKind];
      return {
        title: option.title,
        icon: option.icon,
        subtitle: isAvailable ? undefined : MISSING_CONTENT_HINTS[option.contentKind],
        disabled: !isAvailable,
        onPress: () => void onSelect(recording, option).catch(showErrorToast),
      };
    });
    showActionSheet({ title, actions });
  }

  return (recording) => ({
    export: {
      title: 'Export',
      icon: 'share',
      onPress: () =>
        void showOptions('Export', recording, FILE_OPTIONS, shareFile).catch(showErrorToast),
    },
    copy: {
      title: 'Copy text',
      icon: 'copy',
      onPress: () =>
        void showOptions('Copy text', recording, CLIPBOARD_OPTIONS, copyText).catch(showErrorToast),
    },
  });
}
