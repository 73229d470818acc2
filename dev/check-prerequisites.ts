import { runEntryPoint } from '@earmark/server/lifecycle/run-entry-point';

import { assertServerPrerequisites, findChromiumPath } from './prerequisites';

await runEntryPoint(async () => {
  await assertServerPrerequisites();
  findChromiumPath();
});
