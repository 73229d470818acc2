import type { TestProject } from 'vitest/node';

import { SHOULD_SKIP_SHARED_DATA_TESTS } from '../apps/server/src/test/shared-data';
import { SHARED_MODEL_DIRECTORY } from '../dev/paths';
import { startPreview } from '../dev/preview';
import { startServerProcess } from '../dev/server/server-process';
import { PREVIEW_API_URL } from './preview-page';

/** Starts what `npm run dev` starts, with real models, on free ports and a temporary database. */
export default async function startServers(project: TestProject) {
  if (SHOULD_SKIP_SHARED_DATA_TESTS) {
    return undefined;
  }
  const server = await startServerProcess({ modelDirectory: SHARED_MODEL_DIRECTORY });
  const preview = await startPreview({ apiUrl: PREVIEW_API_URL });
  project.provide('apiUrl', server.url);
  project.provide('previewUrl', preview.url);

  return async () => {
    await preview.close();
    await server.close();
  };
}
