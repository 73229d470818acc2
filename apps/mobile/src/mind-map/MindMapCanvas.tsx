import { Fragment, type ReactNode, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { type LayoutRectangle, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Separator } from '@/components/Separator';
import type { MindMapNode } from '@/storage/schema/mind-maps';
import { TOUCH_TARGET_SIZE } from '@/theme/layout';

import { getBounds, layOutMindMap } from './mind-map-layout';
import { MindMapLinks } from './MindMapLinks';
import { MindMapNodeView } from './MindMapNodeView';
import { usePanAndZoom } from './use-pan-and-zoom';

interface MindMapCanvasProps {
  nodes: MindMapNode[];
  /** The space for the toolbar and the map. */
  size: LayoutRectangle;
  toolbarActions: ReactNode;
  onPlayFrom: (startMs: number) => void;
}

export function MindMapCanvas({ nodes, size, toolbarActions, onPlayFrom }: MindMapCanvasProps) {
  const { fontScale } = useWindowDimensions();
  const [expandedIds, setExpandedIds] = useState<ReadonlySet<string>>(new Set());
  const layouts = useMemo(() => layOutMindMap(nodes, expandedIds), [nodes, expandedIds]);
  const bounds = getBounds(layouts);
  const viewport = { width: size.width, height: size.height - TOUCH_TARGET_SIZE };
  const { gesture, contentStyle, fitArea } = usePanAndZoom(bounds, viewport, fontScale);

  // The viewport changes when a notice above the map appears or disappears.
  const fitWholeMap = useEffectEvent(() => fitArea(bounds));
  useEffect(() => fitWholeMap(), [viewport.height]);

  /** Applies `nextIds`, and brings the node `focusId` and its children, or else the whole map, into view. */
  function changeExpansion(nextIds: string[], focusId: string | null) {
    const nextExpandedIds = new Set(nextIds);
    const nextLayouts = layOutMindMap(nodes, nextExpandedIds);
    setExpandedIds(nextExpandedIds);
    fitArea(
      getBounds(
        nextLayouts.filter(
          ({ node }) => focusId === null || node.id === focusId || node.parentId === focusId,
        ),
      ),
    );
  }

  function toggleNode({ id, parentId }: MindMapNode) {
    if (expandedIds.has(id)) {
      changeExpansion(
        [...expandedIds].filter((expandedId) => expandedId !== id),
        parentId,
      );
    } else {
      changeExpansion([...expandedIds, id], id);
    }
  }

  const isAllCollapsed = expandedIds.size === 0;
  const toggleAllTitle = isAllCollapsed ? 'Expand all' : 'Collapse all';
  return (
    <>
      <View style={styles.toolbar}>
        <Button
          variant="plain"
          size="small"
          title={toggleAllTitle}
          accessibilityLabel={toggleAllTitle}
          onPress={() => changeExpansion(isAllCollapsed ? nodes.map((node) => node.id) : [], null)}
          style={styles.toggleAllButton}
        />
        <IconButton icon="fit" accessibilityLabel="Fit to screen" onPress={() => fitArea(bounds)} />
        {toolbarActions}
      </View>
      <Separator />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[styles.content, bounds, contentStyle]}>
            {layouts.map((layout) => {
              const childLayouts = layouts.filter(({ node }) => node.parentId === layout.node.id);
              return (
                <Fragment key={layout.node.id}>
                  {childLayouts.length > 0 && (
                    <MindMapLinks parent={layout} childLayouts={childLayouts} />
                  )}
                  <MindMapNodeView
                    layout={layout}
                    isExpanded={childLayouts.length > 0}
                    onPress={() => onPlayFrom(layout.node.startMs ?? 0)}
                    onToggle={() => toggleNode(layout.node)}
                  />
                </Fragment>
              );
            })}
          </Animated.View>
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingRight: 5 },
  toggleAllButton: { marginRight: 'auto' },
  viewport: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute', transformOrigin: 'left top' },
});
