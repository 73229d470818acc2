import type { PickedDocument } from '@/platform/document-picker';
import type { Library } from '@/storage/library';
import { insertRecording } from '@/storage/recording-rows';
import type { Recording } from '@/storage/schema/recordings';
import { transcribeIfAutomatic } from '@/transcript/transcribe-if-automatic';

import { getFolder } from './folder-rows';
import { importAudioFile } from './import-audio-file';

interface ImportOptions {
  folderId: string | null;
  /** A value of `Platform.OS`. */
  platform: string;
}

/** Adds `document` to the library as a recording. A failure leaves no file and no row. */
export function importDocument(
  library: Library,
  document: PickedDocument,
  { folderId, platform }: ImportOptions,
): Promise<Recording> {
  return importAudioFile(library, document, platform, (fields) =>
    library.database.transaction(async (transaction) => {
      // The user can delete the folder while a large file is being copied.
      const folder = await getFolder(transaction, folderId);
      const recording = await insertRecording(transaction, {
        ...fields,
        folderId: folder?.id,
        source: 'phone',
        createdAt: new Date(),
      });
      await transcribeIfAutomatic({ ...library, database: transaction }, recording.id);
      return recording;
    }),
  );
}
