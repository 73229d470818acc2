import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { showActionSheet } from '@/components/action-sheet-store';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast-store';
import type { Recording } from '@/storage/schema/recordings';
import { useLibrary } from '@/storage/use-library';
import { SCREEN_MARGIN } from '@/theme/layout';
import { HEADER_MAX_FONT_SCALE } from '@/theme/typography';

import { requestTranscription } from './request-transcription';
import type { TranscriptSegment } from './segment-rows';
import { SpeakerChips } from './SpeakerChips';
import { useLanguagePicker } from './use-language-picker';

interface TranscriptToolbarProps {
  recording: Recording;
  segments: TranscriptSegment[];
  isEditable: boolean;
  onEdit: () => void;
  onFind: () => void;
}

export function TranscriptToolbar({ onEdit, onFind, ...transcriptProps }: TranscriptToolbarProps) {
  const { recording, segments, isEditable } = transcriptProps;
  const { database } = useLibrary();
  const { showLanguagePicker } = useLanguagePicker(recording.language);
  const [unconfirmedLanguage, setUnconfirmedLanguage] = useState<string | null>(null);

  function handleLanguageSelection(language: string) {
    if (segments.some(({ edited, translatedText }) => edited || translatedText)) {
      setUnconfirmedLanguage(language);
    } else {
      requestTranscription(database, recording.id, language).catch(showErrorToast);
    }
  }

  function showMenu() {
    showActionSheet({
      title: 'Transcript',
      actions: [
        { title: 'Find and replace', icon: 'replace', onPress: onFind },
        {
          title: 'Transcribe again',
          icon: 'refresh',
          disabled: !isEditable,
          onPress: () => showLanguagePicker(handleLanguageSelection),
        },
      ],
    });
  }

  return (
    <View style={styles.bar}>
      <SpeakerChips {...transcriptProps} />
      <IconButton
        icon="edit"
        accessibilityLabel="Edit transcript"
        disabled={!isEditable}
        onPress={onEdit}
      />
      <IconButton icon="more" accessibilityLabel="Transcript options" onPress={showMenu} />
      {unconfirmedLanguage !== null && (
        <ConfirmDialog
          destructive
          title="Replace this transcript?"
          message={
            recording.source === 'translation'
              ? "The new transcript won't have your edits, speaker names or translations."
              : "The new transcript won't have your edits or speaker names."
          }
          confirmTitle="Replace"
          onConfirm={() => requestTranscription(database, recording.id, unconfirmedLanguage)}
          onClose={() => setUnconfirmedLanguage(null)}
        />
      )}
    </View>
  );
}

export function EditingBar({ onDone }: { onDone: () => void }) {
  return (
    <View style={styles.bar}>
      <Text
        variant="subtitle"
        color="secondaryText"
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        style={styles.hint}
      >
        Tap a line to change its words or speaker
      </Text>
      <Button
        title="Done"
        accessibilityLabel="Done editing"
        variant="plain"
        size="small"
        onPress={onDone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  hint: { flex: 1, marginLeft: SCREEN_MARGIN },
});
