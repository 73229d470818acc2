import type { MindMapResponse } from '@earmark/contract/mind-maps';
import { type HierarchyNode, stratify } from 'd3-hierarchy';
import { eq } from 'drizzle-orm';

import type { TranscriptSnapshot } from '@/generation/transcript-snapshot';
import type { Database } from '@/storage/database';
import { insertRows } from '@/storage/insert-rows';
import { type MindMapNode, mindMapNodes, mindMaps } from '@/storage/schema/mind-maps';
import { recordings } from '@/storage/schema/recordings';

interface MindMap {
  transcriptVersion: number;
  nodes: MindMapNode[];
}

/** Returns the tree of `nodes` with siblings in order. Throws unless they form exactly one tree. */
export function buildNodeTree(nodes: MindMapNode[]): HierarchyNode<MindMapNode> {
  return stratify<MindMapNode>()(nodes).sort((left, right) => left.data.order - right.data.order);
}

/** Returns a recording's mind map, with the recording's current title as the root's label. */
export async function getMindMap(database: Database, recordingId: string): Promise<MindMap | null> {
  const mindMap = await database
    .select({ transcriptVersion: mindMaps.transcriptVersion, title: recordings.title })
    .from(mindMaps)
    .innerJoin(recordings, eq(recordings.id, mindMaps.recordingId))
    .where(eq(mindMaps.recordingId, recordingId))
    .get();
  if (!mindMap) {
    return null;
  }
  const nodes = await database
    .select()
    .from(mindMapNodes)
    .where(eq(mindMapNodes.recordingId, recordingId));
  return {
    transcriptVersion: mindMap.transcriptVersion,
    nodes: nodes.map((node) => (node.parentId === null ? { ...node, label: mindMap.title } : node)),
  };
}

export async function saveMindMap(
  transaction: Database,
  { recording, getStartMs }: TranscriptSnapshot,
  response: MindMapResponse,
): Promise<void> {
  const { id: recordingId, transcriptVersion } = recording;
  const nodes = response.nodes.map(({ segmentId, ...node }) => ({
    ...node,
    recordingId,
    startMs: getStartMs(segmentId),
  }));
  const validatedNodes = buildNodeTree(nodes)
    .descendants()
    .map((treeNode) => treeNode.data);

  await transaction.delete(mindMapNodes).where(eq(mindMapNodes.recordingId, recordingId));
  await insertRows(transaction, mindMapNodes, validatedNodes);
  await transaction
    .insert(mindMaps)
    .values({ recordingId, transcriptVersion })
    .onConflictDoUpdate({ target: mindMaps.recordingId, set: { transcriptVersion } });
}
