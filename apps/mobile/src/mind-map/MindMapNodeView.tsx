import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { IconButton } from '@/components/IconButton';
import { getPressFeedbackStyle } from '@/components/press-feedback';
import { Text } from '@/components/Text';
import { getSpeakerColor } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

import {
  LABEL_FONT_SIZE,
  LABEL_LINE_HEIGHT,
  LABEL_PADDING,
  type NodeLayout,
} from './mind-map-layout';

const ROOT_APPEARANCE = { fillOpacity: 1, strokeWidth: 0, fontWeight: '600' } as const;
const TOPIC_APPEARANCE = { fillOpacity: 0.18, strokeWidth: 2, fontWeight: '600' } as const;
const DETAIL_APPEARANCE = { fillOpacity: 0.06, strokeWidth: 1, fontWeight: '400' } as const;

interface MindMapNodeViewProps {
  layout: NodeLayout;
  isExpanded: boolean;
  onPress: () => void;
  onToggle: () => void;
}

export function MindMapNodeView({ layout, isExpanded, onPress, onToggle }: MindMapNodeViewProps) {
  const { colors } = useTheme();
  const { node, depth, left, top, width, height } = layout;
  const isRoot = depth === 0;
  const isCollapsible = !isRoot && layout.childCount > 0;
  const color = isRoot ? colors.text : getSpeakerColor(layout.branchIndex);
  const { fontWeight, ...shapeProps } =
    [ROOT_APPEARANCE, TOPIC_APPEARANCE][depth] ?? DETAIL_APPEARANCE;

  return (
    <View style={[styles.node, { left, top, width, height }]}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Rect
          transform="translate(1 1)"
          width={width - 2}
          height={height - 2}
          rx={12}
          fill={color}
          stroke={color}
          {...shapeProps}
        />
      </Svg>
      <Pressable
        role="button"
        aria-label={node.label}
        accessibilityHint="Plays this part of the recording"
        onPress={onPress}
        style={({ pressed }) => [
          styles.labelButton,
          isCollapsible && { paddingRight: 0 },
          getPressFeedbackStyle(pressed),
        ]}
      >
        {/* The whole map is zoomed for the system text size, which keeps labels inside their nodes. */}
        <Text
          allowFontScaling={false}
          numberOfLines={layout.lineCount}
          color={isRoot ? 'background' : 'text'}
          style={[styles.label, { fontWeight }]}
        >
          {node.label}
        </Text>
      </Pressable>
      {isCollapsible && (
        <IconButton
          icon={isExpanded ? 'chevronLeft' : 'forward'}
          size={16}
          color="secondaryText"
          accessibilityLabel={`${isExpanded ? 'Collapse' : 'Expand'} ${node.label}`}
          onPress={onToggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  node: { position: 'absolute', flexDirection: 'row', alignItems: 'center' },
  labelButton: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: LABEL_PADDING,
    paddingRight: LABEL_PADDING,
  },
  label: { fontSize: LABEL_FONT_SIZE, lineHeight: LABEL_LINE_HEIGHT, userSelect: 'none' },
});
