import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { parseSearchTerms } from '@/search/match-ranges';
import type { Recording } from '@/storage/schema/recordings';
import { SCREEN_MARGIN } from '@/theme/layout';
import { HEADER_MAX_FONT_SCALE } from '@/theme/typography';

import { ReplaceDialog } from './ReplaceDialog';
import { getSegmentSearchText, type TranscriptSegment } from './segment-rows';

interface FindBarProps {
  recording: Recording;
  segments: TranscriptSegment[];
  isEditable: boolean;
  query: string;
  onChangeQuery: (query: string) => void;
  onSelectMatch: (segmentIndex: number) => void;
  onClose: () => void;
}

function findMatchingIndexes(searchTexts: string[], query: string): number[] {
  const terms = parseSearchTerms(query);
  return searchTexts.flatMap((searchText, index) =>
    terms.length > 0 && terms.every((term) => searchText.includes(term)) ? [index] : [],
  );
}

export function FindBar({
  recording,
  segments,
  isEditable,
  query,
  onChangeQuery,
  onSelectMatch,
  onClose,
}: FindBarProps) {
  const [isReplacing, setIsReplacing] = useState(false);
  const [selectedMatchIndex, setSelectedMatchIndex] = useState(0);
  const searchTexts = useMemo(() => segments.map(getSegmentSearchText), [segments]);
  const segmentIndexes = useMemo(
    () => findMatchingIndexes(searchTexts, query),
    [searchTexts, query],
  );
  const matchCount = segmentIndexes.length;
  // A replacement can leave fewer matches than there were.
  const matchIndex = Math.min(selectedMatchIndex, matchCount - 1);

  function selectMatch(index: number, segmentIndex: number | undefined) {
    setSelectedMatchIndex(index);
    if (segmentIndex !== undefined) {
      onSelectMatch(segmentIndex);
    }
  }

  function handleChangeText(text: string) {
    onChangeQuery(text);
    selectMatch(0, findMatchingIndexes(searchTexts, text)[0]);
  }

  function moveSelection(step: 1 | -1) {
    const index = (matchIndex + step + matchCount) % matchCount;
    selectMatch(index, segmentIndexes[index]);
  }

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <SearchField
            autoFocus
            accessibilityLabel="Find in transcript"
            placeholder="Find in transcript"
            value={query}
            onChangeText={handleChangeText}
          />
        </View>
        <Button
          title="Done"
          accessibilityLabel="Close find"
          variant="plain"
          size="small"
          onPress={onClose}
        />
      </View>
      <View style={styles.row}>
        <Text
          aria-live="polite"
          variant="subtitle"
          color="secondaryText"
          tabular
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          style={styles.fill}
        >
          {matchCount > 0 && `Line ${matchIndex + 1} of ${matchCount}`}
          {matchCount === 0 && query.trim() !== '' && 'No matches'}
        </Text>
        <IconButton
          icon="chevronUp"
          accessibilityLabel="Previous match"
          disabled={matchCount === 0}
          onPress={() => moveSelection(-1)}
        />
        <IconButton
          icon="chevronDown"
          accessibilityLabel="Next match"
          disabled={matchCount === 0}
          onPress={() => moveSelection(1)}
        />
        <Button
          title="Replace"
          accessibilityLabel="Replace"
          variant="plain"
          size="small"
          disabled={!isEditable}
          onPress={() => setIsReplacing(true)}
        />
      </View>
      {isReplacing && (
        <ReplaceDialog
          recordingId={recording.id}
          segments={segments}
          initialPhrase={query}
          onClose={() => setIsReplacing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 4, paddingLeft: SCREEN_MARGIN },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
});
