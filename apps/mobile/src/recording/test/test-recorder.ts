import { recordings } from '@/storage/schema/recordings';
import { openTestLibrary } from '@/test/test-library';

import { createFakeRecorderServices } from '../../../../../dev/mobile/fakes/fake-recorder-services';
import { createMicrophone } from '../microphone';
import { createRecorder } from '../recorder';
import type { RecorderState } from '../recorder-state';

interface TestRecorderOptions {
  /** Passing the library of an earlier recorder simulates a restart after a kill. */
  library?: Awaited<ReturnType<typeof openTestLibrary>>;
}

/** Returns a recorder on real files and SQLite, with fake phone services. */
export async function createTestRecorder(options: TestRecorderOptions = {}) {
  const library = options.library ?? (await openTestLibrary());
  const services = createFakeRecorderServices(library.fileStore);
  const microphone = createMicrophone(services);
  const onSaved = jest.fn(async () => undefined);
  const recorder = createRecorder({ ...services, library, microphone, onSaved });

  function startPhoneRecording(folderId?: string): Promise<void> {
    return recorder.startRecording({ source: 'phone', capture: services.audioCapture, folderId });
  }

  function waitForState(predicate: (state: RecorderState) => boolean): Promise<void> {
    return new Promise((resolve) => {
      const checkState = () => predicate(recorder.store.getState()) && resolve();
      recorder.store.subscribe(checkState);
      checkState();
    });
  }

  return {
    ...services,
    library,
    microphone,
    recorder,
    onSaved,
    startPhoneRecording,
    waitForState,
    waitUntilIdle: () => waitForState((state) => state.status === 'idle'),
    listRecordings: () => library.database.select().from(recordings),
    listNoticeKinds: () => recorder.store.getState().notices.map((notice) => notice.kind),
  };
}
