import { useState } from 'react';
import { Platform } from 'react-native';

import { getErrorMessage } from '@/api/error-messages';
import { showErrorToast, showToast } from '@/components/toast-store';
import { formatCount } from '@/formatting/format-quantity';
import { useServices } from '@/platform/services';
import type { Recording } from '@/storage/schema/recordings';
import { useLibrary } from '@/storage/use-library';

import { importDocument } from './import-document';

interface ImportProgress {
  fileName: string;
  fileIndex: number;
  fileCount: number;
}

interface ImportFailure {
  fileName: string;
  message: string;
}

export interface DocumentImport {
  progress: ImportProgress | null;
  failures: ImportFailure[];
  startImport: (folderId: string | null) => void;
  clearFailures: () => void;
}

function formatImportResult(importedRecordings: Recording[]): string {
  const summary = `Imported ${formatCount(importedRecordings.length, 'recording')}`;
  const unplayableCount = importedRecordings.filter((recording) => !recording.isPlayable).length;
  if (unplayableCount === 0) {
    return summary;
  }
  const subject = importedRecordings.length === 1 ? 'It' : `${unplayableCount} of them`;
  return `${summary}. ${subject} can't be played on this phone, but can still be transcribed.`;
}

/** Imports the files that the user picks, one at a time. A failed file does not stop the rest. */
export function useDocumentImport(): DocumentImport {
  const { documentPicker } = useServices();
  const library = useLibrary();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [failures, setFailures] = useState<ImportFailure[]>([]);

  async function importPickedDocuments(folderId: string | null) {
    const documents = await documentPicker.pickDocuments();
    const importedRecordings: Recording[] = [];
    const newFailures: ImportFailure[] = [];

    for (const [fileIndex, document] of documents.entries()) {
      setProgress({ fileName: document.name, fileIndex, fileCount: documents.length });
      try {
        importedRecordings.push(
          await importDocument(library, document, { folderId, platform: Platform.OS }),
        );
      } catch (error) {
        newFailures.push({ fileName: document.name, message: getErrorMessage(error) });
      }
    }

    setProgress(null);
    setFailures(newFailures);
    if (importedRecordings.length > 0) {
      showToast(formatImportResult(importedRecordings));
    }
  }

  return {
    progress,
    failures,
    startImport: (folderId) => void importPickedDocuments(folderId).catch(showErrorToast),
    clearFailures: () => setFailures([]),
  };
}
