import { useRef, useState } from 'react';

import { addActionItem } from '@/action-items/action-item-rows';
import { showActionSheet } from '@/components/action-sheet-store';
import { playHaptic } from '@/components/haptics';
import { Separator } from '@/components/Separator';
import { showErrorToast, showToast } from '@/components/toast-store';
import { formatDuration } from '@/formatting/format-duration';
import { useServices } from '@/platform/services';
import type { Recording } from '@/storage/schema/recordings';
import { useLibrary } from '@/storage/use-library';

import { EditSegmentDialog } from './EditSegmentDialog';
import { FindBar } from './FindBar';
import type { TranscriptSegment } from './segment-rows';
import { SegmentList, type SegmentListHandle } from './SegmentList';
import { EditingBar, TranscriptToolbar } from './TranscriptToolbar';

export type TranscriptMode = 'read' | 'edit' | 'find';

interface TranscriptProps {
  recording: Recording;
  segments: TranscriptSegment[];
  isEditable: boolean;
  segmentId?: string;
  query?: string;
  mode: TranscriptMode;
  onChangeMode: (mode: TranscriptMode) => void;
}

export function Transcript({
  segmentId,
  query,
  mode,
  onChangeMode,
  ...transcriptProps
}: TranscriptProps) {
  const { recording, segments, isEditable } = transcriptProps;
  const { database } = useLibrary();
  const { sharing } = useServices();
  const listRef = useRef<SegmentListHandle>(null);
  const [findQuery, setFindQuery] = useState(query ?? '');
  const [editedSegment, setEditedSegment] = useState<TranscriptSegment | null>(null);

  async function copySegment({ text, translatedText }: TranscriptSegment) {
    await sharing.copyText(translatedText ? `${text}\n${translatedText}` : text);
    showToast('Copied');
  }

  async function makeActionItem({ recordingId, text, startMs }: TranscriptSegment) {
    await addActionItem(database, { recordingId, text, startMs });
    showToast('Added to action items');
  }

  function showSegmentMenu(segment: TranscriptSegment) {
    playHaptic('longPress');
    showActionSheet({
      title: `${segment.speakerLabel} · ${formatDuration(segment.startMs)}`,
      actions: [
        {
          title: 'Edit',
          icon: 'edit',
          disabled: !isEditable,
          onPress: () => setEditedSegment(segment),
        },
        {
          title: 'Copy',
          icon: 'copy',
          onPress: () => void copySegment(segment).catch(showErrorToast),
        },
        {
          title: 'Make action item',
          icon: 'actionItems',
          onPress: () => void makeActionItem(segment).catch(showErrorToast),
        },
      ],
    });
  }

  return (
    <>
      {mode === 'read' && (
        <TranscriptToolbar
          {...transcriptProps}
          onEdit={() => onChangeMode('edit')}
          onFind={() => onChangeMode('find')}
        />
      )}
      {mode === 'edit' && <EditingBar onDone={() => onChangeMode('read')} />}
      {mode === 'find' && (
        <FindBar
          {...transcriptProps}
          query={findQuery}
          onChangeQuery={setFindQuery}
          onSelectMatch={(segmentIndex) => listRef.current?.revealSegment(segmentIndex)}
          onClose={() => onChangeMode('read')}
        />
      )}
      <Separator />
      <SegmentList
        ref={listRef}
        recording={recording}
        segments={segments}
        initialSegmentId={segmentId}
        query={mode === 'find' ? findQuery : query}
        onEdit={mode === 'edit' ? setEditedSegment : undefined}
        onShowMenu={showSegmentMenu}
      />
      {editedSegment && (
        <EditSegmentDialog
          segment={editedSegment}
          speakerLabels={[...new Set(segments.map(({ speakerLabel }) => speakerLabel))]}
          onClose={() => setEditedSegment(null)}
        />
      )}
    </>
  );
}
