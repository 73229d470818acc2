import Svg, { Path } from 'react-native-svg';

import { getSpeakerColor } from '@/theme/colors';

import { COLUMN_GAP, getBounds, type NodeLayout } from './mind-map-layout';

interface MindMapLinksProps {
  parent: NodeLayout;
  childLayouts: NodeLayout[];
}

/**
 * Draws the curves from one node to its children. Android renders each SVG into a bitmap of its
 * full size, so a single SVG for a large map would exceed the bitmap limit.
 */
export function MindMapLinks({ parent, childLayouts }: MindMapLinksProps) {
  const { top, height } = getBounds([parent, ...childLayouts]);
  const startY = parent.top + parent.height / 2 - top;
  const middleX = COLUMN_GAP / 2;

  return (
    <Svg
      width={COLUMN_GAP}
      height={height}
      style={{ position: 'absolute', left: parent.left + parent.width, top }}
    >
      {childLayouts.map((child) => {
        const endY = child.top + child.height / 2 - top;
        return (
          <Path
            key={child.node.id}
            d={`M0 ${startY}C${middleX} ${startY} ${middleX} ${endY} ${COLUMN_GAP} ${endY}`}
            stroke={getSpeakerColor(child.branchIndex)}
            strokeWidth={2}
            fill="none"
          />
        );
      })}
    </Svg>
  );
}
