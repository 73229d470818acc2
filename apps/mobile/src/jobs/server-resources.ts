import { and, eq, isNull, sql } from 'drizzle-orm';

import type { AiEngine } from '@/api/ai-engine';
import { recoverFromNotFound } from '@/api/not-found';
import type { Database } from '@/storage/database';
import { jobs, type ServerResource, serverResources } from '@/storage/schema/jobs';

/** Identifies the one resource of a kind that a job can own. */
interface ResourceKey {
  jobId: string;
  kind: ServerResource['kind'];
}

function matchResource({ jobId, kind }: ResourceKey) {
  return and(eq(serverResources.jobId, jobId), eq(serverResources.kind, kind));
}

export function findServerResource(
  database: Database,
  key: ResourceKey,
): Promise<ServerResource | undefined> {
  return database.select().from(serverResources).where(matchResource(key)).get();
}

/** Marks a job's resource for deletion on the server. */
export async function detachServerResource(database: Database, key: ResourceKey): Promise<void> {
  await database.update(serverResources).set({ jobId: null }).where(matchResource(key));
}

/** Replaces a job's resource. If the job was cancelled meanwhile, the resource is saved detached. */
export async function saveServerResource(
  database: Database,
  key: ResourceKey,
  resource: { id: string; inputVersion?: number },
): Promise<void> {
  const existingJobId = database.select({ id: jobs.id }).from(jobs).where(eq(jobs.id, key.jobId));
  const row = { ...resource, kind: key.kind, jobId: sql`${existingJobId}` };
  await database.transaction(async (transaction) => {
    await detachServerResource(transaction, key);
    await transaction
      .insert(serverResources)
      .values(row)
      .onConflictDoUpdate({ target: serverResources.id, set: row });
  });
}

/** Deletes the detached resources on the server, which confirms results and cancels other work. */
export async function releaseServerResources(
  database: Database,
  aiEngine: AiEngine,
): Promise<void> {
  const resources = await database
    .select()
    .from(serverResources)
    .where(isNull(serverResources.jobId));
  for (const { id, kind } of resources) {
    const deleteResource = kind === 'job' ? aiEngine.deleteJob : aiEngine.deleteUpload;
    await deleteResource(id).catch(recoverFromNotFound);
    await database.delete(serverResources).where(eq(serverResources.id, id));
  }
}
