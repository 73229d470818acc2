import { Fragment } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Markdown, { type RenderFunction, type RenderRules } from 'react-native-markdown-display';

import { Text } from '@/components/Text';
import { formatDuration } from '@/formatting/format-duration';
import { HighlightedText } from '@/search/HighlightedText';
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

import { type BodyBlock, summaryParser } from './summary-body';

interface SummaryBlockProps {
  block: BodyBlock;
  query?: string;
  onPlayFrom: (startMs: number) => void;
}

const renderChildren: RenderFunction = (node, children) => (
  <Fragment key={node.key}>{children}</Fragment>
);

const BLOCK_RULES: RenderRules = {
  body: renderChildren,
  bullet_list: renderChildren,
  textgroup: renderChildren,
  list_item: renderChildren,
  paragraph: renderChildren,
  heading2: (node, children) => (
    <Text key={node.key} role="heading" variant="title" style={styles.heading}>
      {children}
    </Text>
  ),
  heading3: (node, children) => (
    <Text key={node.key} role="heading" variant="headline" style={styles.subheading}>
      {children}
    </Text>
  ),
};

/** Renders one heading or list item. Pressing an item plays the audio that it came from. */
export function SummaryBlock({ block, query, onPlayFrom }: SummaryBlockProps) {
  const { colors } = useTheme();
  const { kind, markdown, startMs } = block;
  const content = (
    <Markdown
      markdownit={summaryParser}
      rules={{
        ...BLOCK_RULES,
        text: (node) => <HighlightedText key={node.key} text={node.content} query={query} />,
      }}
    >
      {markdown}
    </Markdown>
  );

  if (kind !== 'item') {
    return content;
  }
  return (
    <Pressable
      role="button"
      accessibilityHint="Plays this part of the recording"
      disabled={startMs === null}
      onPress={() => onPlayFrom(startMs ?? 0)}
      style={({ pressed }) => [styles.item, pressed && { backgroundColor: colors.accentTint }]}
    >
      <Text aria-hidden color="accent">
        •
      </Text>
      <View style={styles.itemText}>
        <Text>
          {content}
          {startMs !== null && (
            <Text variant="caption" color="accent" tabular>
              {`  ${formatDuration(startMs)}`}
            </Text>
          )}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 14, paddingBottom: 2 },
  subheading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
  item: {
    flexDirection: 'row',
    gap: 10,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 7,
  },
  itemText: { flex: 1 },
});
