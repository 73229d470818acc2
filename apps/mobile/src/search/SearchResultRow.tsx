import { Pressable, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/formatting/format-date';
import { formatDuration } from '@/formatting/format-duration';
import { openRecording } from '@/recording-detail/open-recording';
import { SCREEN_MARGIN } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

import { HighlightedText } from './HighlightedText';
import type { SearchGroup, SearchMatch } from './search-library';
import { createSnippet } from './snippet';

export type SearchListItem = { key: string; recording: SearchGroup['recording'] } & (
  { type: 'recording' | 'showAll' } | { type: 'match'; match: SearchMatch }
);

interface SearchResultRowProps {
  item: SearchListItem;
  query: string;
  onShowAll: (recordingId: string) => void;
}

export function SearchResultRow({ item, query, onShowAll }: SearchResultRowProps) {
  const { colors } = useTheme();
  const { id, title, createdAt } = item.recording;
  const pressedStyle = { backgroundColor: colors.pressed };

  switch (item.type) {
    case 'recording':
      return (
        <Pressable
          role="button"
          aria-label={title}
          onPress={() => openRecording({ id, query })}
          style={({ pressed }) => [
            styles.recording,
            { borderColor: colors.separator },
            pressed && pressedStyle,
          ]}
        >
          <Text variant="rowTitle" numberOfLines={2}>
            <HighlightedText text={title} query={query} />
          </Text>
          <Text variant="subtitle" color="secondaryText">
            {formatDateTime(createdAt)}
          </Text>
        </Pressable>
      );
    case 'match': {
      const { tab, text, startMs, segmentId, speakerLabel = 'Summary' } = item.match;
      return (
        <Pressable
          role="button"
          onPress={() =>
            openRecording({ id, tab, segmentId, query, startMs: startMs ?? undefined })
          }
          style={({ pressed }) => [
            styles.match,
            { borderColor: colors.pill },
            pressed && pressedStyle,
          ]}
        >
          <Text variant="label" color="accent" tabular>
            {startMs === null ? speakerLabel : `${speakerLabel} · ${formatDuration(startMs)}`}
          </Text>
          <Text numberOfLines={3} style={styles.snippet}>
            <HighlightedText text={createSnippet(text, query)} query={query} />
          </Text>
        </Pressable>
      );
    }
    case 'showAll':
      return (
        <Button
          variant="plain"
          size="small"
          title="Show all matches"
          accessibilityLabel={`Show all matches in ${title}`}
          onPress={() => onShowAll(id)}
          style={styles.showAll}
        />
      );
  }
}

const styles = StyleSheet.create({
  recording: {
    gap: 2,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  match: {
    gap: 2,
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 10,
    paddingLeft: 12,
    paddingVertical: 2,
    borderLeftWidth: 3,
  },
  snippet: { fontSize: 15, lineHeight: 20 },
  showAll: { alignSelf: 'flex-start' },
});
