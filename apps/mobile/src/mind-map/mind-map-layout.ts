import { hierarchy, type HierarchyNode, tree } from 'd3-hierarchy';

import type { MindMapNode } from '@/storage/schema/mind-maps';
import { TOUCH_TARGET_SIZE } from '@/theme/layout';

import { buildNodeTree } from './mind-map-rows';

export const LABEL_FONT_SIZE = 15;
export const LABEL_LINE_HEIGHT = 19;
export const LABEL_PADDING = 10;
export const COLUMN_GAP = 28;

const ROOT_WIDTH = 116;
/** The root repeats the recording's title, so a long one is truncated. */
const MAX_ROOT_LINE_COUNT = 4;
const NODE_WIDTH = 210;
const ROW_GAP = 10;
/** Slightly above the system fonts' average, so that the estimated line count is never too low. */
const CHARACTER_WIDTH_EM = 0.58;
const FULL_WIDTH_CHARACTER_PATTERN = /[\u2E80-\uD7FF\uFF00-\uFFEF]/g;

export interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface NodeLayout extends Rectangle {
  node: MindMapNode;
  depth: number;
  /** The index of the root's child that this node descends from; -1 for the root. */
  branchIndex: number;
  lineCount: number;
  /** Includes the children that are hidden while the node is collapsed. */
  childCount: number;
}

function estimateLineCount(label: string, textWidth: number): number {
  const lineCapacity = Math.floor(textWidth / (LABEL_FONT_SIZE * CHARACTER_WIDTH_EM));
  let lineCount = 0;
  let freeCapacity = 0;
  for (const word of label.replace(FULL_WIDTH_CHARACTER_PATTERN, '__').split(' ')) {
    if (word.length > freeCapacity) {
      const addedLineCount = Math.ceil(word.length / lineCapacity);
      lineCount += addedLineCount;
      freeCapacity = addedLineCount * lineCapacity;
    }
    freeCapacity -= word.length + 1;
  }
  return Math.max(1, lineCount);
}

function measureNode({ data, depth, children }: HierarchyNode<MindMapNode>) {
  const width = depth === 0 ? ROOT_WIDTH : NODE_WIDTH;
  const trailingWidth = depth > 0 && children ? TOUCH_TARGET_SIZE : LABEL_PADDING;
  const fullLineCount = estimateLineCount(data.label, width - LABEL_PADDING - trailingWidth);
  const lineCount = depth === 0 ? Math.min(fullLineCount, MAX_ROOT_LINE_COUNT) : fullLineCount;
  const height = Math.max(TOUCH_TARGET_SIZE, lineCount * LABEL_LINE_HEIGHT + LABEL_PADDING * 1.5);
  return { node: data, depth, width, height, lineCount, childCount: children?.length ?? 0 };
}

/** Lays the visible nodes out as a left-to-right tree whose bounds start at the origin. */
export function layOutMindMap(
  nodes: MindMapNode[],
  expandedIds: ReadonlySet<string>,
): NodeLayout[] {
  const visibleTree = hierarchy(buildNodeTree(nodes), (treeNode) =>
    treeNode.depth === 0 || expandedIds.has(treeNode.data.id) ? treeNode.children : undefined,
  );
  const root = tree<HierarchyNode<MindMapNode>>()
    .nodeSize([1, 1])
    .separation(
      (left, right) =>
        (measureNode(left.data).height + measureNode(right.data).height) / 2 + ROW_GAP,
    )(visibleTree);

  const layouts = root.descendants().map((point) => {
    const size = measureNode(point.data);
    const branch = point.ancestors().at(-2);
    return {
      ...size,
      branchIndex: root.children?.findIndex((child) => child === branch) ?? -1,
      left:
        point.depth === 0
          ? 0
          : ROOT_WIDTH + point.depth * COLUMN_GAP + (point.depth - 1) * NODE_WIDTH,
      // d3 lays a tree out downwards, so its x is the vertical centre here.
      top: point.x - size.height / 2,
    };
  });
  const { top } = getBounds(layouts);
  return layouts.map((layout) => ({ ...layout, top: layout.top - top }));
}

export function getBounds(rectangles: Rectangle[]): Rectangle {
  const left = Math.min(...rectangles.map((rectangle) => rectangle.left));
  const top = Math.min(...rectangles.map((rectangle) => rectangle.top));
  const right = Math.max(...rectangles.map((rectangle) => rectangle.left + rectangle.width));
  const bottom = Math.max(...rectangles.map((rectangle) => rectangle.top + rectangle.height));
  return { left, top, width: right - left, height: bottom - top };
}
