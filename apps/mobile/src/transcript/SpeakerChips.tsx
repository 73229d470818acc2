import { useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { showActionSheet } from '@/components/action-sheet-store';
import { PillRow } from '@/components/PillRow';
import { getPressFeedbackStyle } from '@/components/press-feedback';
import { showErrorToast } from '@/components/toast-store';
import { formatDuration } from '@/formatting/format-duration';
import type { Recording } from '@/storage/schema/recordings';
import { useLibrary } from '@/storage/use-library';
import { TOUCH_TARGET_SIZE } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { RememberVoiceDialog } from '@/voiceprints/RememberVoiceDialog';

import { RenameSpeakerDialog } from './RenameSpeakerDialog';
import type { TranscriptSegment } from './segment-rows';
import { findEnrollableSample, type StoredSpeakerSample } from './speaker-samples';
import { SpeakerName } from './SpeakerName';
import { collectSpeakers, type Speaker } from './speakers';

interface SpeakerChipsProps {
  recording: Recording;
  segments: TranscriptSegment[];
  isEditable: boolean;
}

/** Shows each speaker's talk time. A tap offers to rename, merge or remember the speaker. */
export function SpeakerChips({ recording, segments, isEditable }: SpeakerChipsProps) {
  const { colors } = useTheme();
  const { database } = useLibrary();
  const speakers = useMemo(() => [...collectSpeakers(segments).values()], [segments]);
  const [renamedLabel, setRenamedLabel] = useState<string | null>(null);
  const [offeredSample, setOfferedSample] = useState<StoredSpeakerSample | null>(null);

  async function showSpeakerMenu({ label, talkTimeMs }: Speaker) {
    const totalTalkTimeMs = speakers.reduce((total, speaker) => total + speaker.talkTimeMs, 0);
    const talkPercent = Math.round((100 * talkTimeMs) / Math.max(1, totalTalkTimeMs));
    const sample = await findEnrollableSample(database, recording.id, label);
    const rememberAction = {
      title: 'Remember this voice',
      icon: 'voiceprint',
      onPress: () => setOfferedSample(sample),
    } as const;
    showActionSheet({
      title: `${label} · ${formatDuration(talkTimeMs)} · ${talkPercent}% of the talk time`,
      actions: [
        {
          title: 'Rename or merge',
          icon: 'edit',
          disabled: !isEditable,
          onPress: () => setRenamedLabel(label),
        },
        ...(sample ? [rememberAction] : []),
      ],
    });
  }

  function offerVoiceprint(name: string) {
    findEnrollableSample(database, recording.id, name).then(setOfferedSample, showErrorToast);
  }

  return (
    <View style={[styles.container, { borderColor: colors.separator }]}>
      <PillRow>
        {speakers.map((speaker) => (
          <Pressable
            key={speaker.label}
            role="button"
            aria-label={`${speaker.label}, talk time ${formatDuration(speaker.talkTimeMs)}`}
            onPress={() => void showSpeakerMenu(speaker).catch(showErrorToast)}
            style={({ pressed }) => [styles.target, getPressFeedbackStyle(pressed)]}
          >
            <View style={[styles.chip, { borderColor: colors.separator }]}>
              <SpeakerName
                label={speaker.label}
                color={speaker.color}
                timeMs={speaker.talkTimeMs}
              />
            </View>
          </Pressable>
        ))}
      </PillRow>
      {renamedLabel !== null && (
        <RenameSpeakerDialog
          recordingId={recording.id}
          speakerLabel={renamedLabel}
          otherLabels={speakers.map(({ label }) => label).filter((label) => label !== renamedLabel)}
          onRenamed={offerVoiceprint}
          onClose={() => setRenamedLabel(null)}
        />
      )}
      {offeredSample && (
        <RememberVoiceDialog
          voiceprint={{ ...offeredSample, name: offeredSample.speakerLabel }}
          onClose={() => setOfferedSample(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, borderRightWidth: StyleSheet.hairlineWidth },
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    maxWidth: 200,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 999,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
