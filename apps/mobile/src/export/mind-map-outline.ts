import { normalizeSingleLine } from '@earmark/contract/text-fields';

import { buildNodeTree } from '@/mind-map/mind-map-rows';
import type { MindMapNode } from '@/storage/schema/mind-maps';

/** Returns one line for each node, indented with tabs, which outliners import as a tree. */
export function formatMindMapOutline(nodes: MindMapNode[]): string {
  const lines: string[] = [];
  buildNodeTree(nodes).eachBefore(({ depth, data }) => {
    lines.push(`${'\t'.repeat(depth)}${normalizeSingleLine(data.label)}\n`);
  });
  return lines.join('');
}
