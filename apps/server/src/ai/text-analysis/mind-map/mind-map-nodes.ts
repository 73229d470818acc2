import { randomUUID } from 'node:crypto';

import type { MindMapResponse } from '@earmark/contract/mind-maps';

export interface MindMapBranch {
  label: string;
  segmentId?: string;
  children?: MindMapBranch[];
}

/** Returns `branch` and its descendants as a flat list in which a parent precedes its children. */
export function flattenMindMap(
  { label, segmentId, children = [] }: MindMapBranch,
  parentId: string | null = null,
  order = 0,
): MindMapResponse['nodes'] {
  const id = randomUUID();
  return [
    { id, parentId, label, order, segmentId },
    ...children.flatMap((child, childIndex) => flattenMindMap(child, id, childIndex)),
  ];
}
