import { Dialog } from '@/components/Dialog';
import { formatDuration } from '@/formatting/format-duration';
import { openRecording } from '@/recording-detail/open-recording';

import type { RecorderNotice } from './recorder-state';
import { useRecorder, useRecorderState } from './use-recorder';

function describeNotice({ kind, recording }: RecorderNotice): { title: string; message: string } {
  const outcome = `“${recording.title}” (${formatDuration(recording.durationSec * 1000)}) is saved.`;
  switch (kind) {
    case 'stopped':
      return { title: 'Recording stopped', message: outcome };
    case 'durationLimit':
      return { title: '5-hour limit reached', message: `${outcome} Start a new one to continue.` };
    case 'storageLimit':
      return {
        title: 'Storage is almost full',
        message: `Recording stopped before your phone ran out of space. ${outcome}`,
      };
    case 'failed':
      return {
        title: 'Recording stopped',
        message: `Your phone's audio system stopped unexpectedly. ${outcome}`,
      };
    case 'recovered':
      return {
        title: 'Recording recovered',
        message: `Earmark was interrupted before it could finish a recording. ${outcome}`,
      };
    case 'unsaved':
      return {
        title: 'Recording not in Files yet',
        message: `The audio of “${recording.title}” is safe on this phone. Free up some storage, and Earmark will add it when you come back.`,
      };
    case 'empty':
      return { title: 'Nothing was recorded', message: 'It stopped before any sound came in.' };
  }
}

export function RecorderNoticeDialog() {
  const recorder = useRecorder();
  const notice = useRecorderState((state) => state.notices[0]);
  const isIdle = useRecorderState((state) => state.status === 'idle');
  if (!notice) {
    return null;
  }

  const dismissAction = { title: 'OK', onPress: () => recorder.dismissNotice() };
  const openAction = {
    title: 'Open',
    onPress() {
      recorder.dismissNotice();
      openRecording({ id: notice.recording.id });
    },
  };
  return (
    <Dialog
      {...describeNotice(notice)}
      actions={
        notice.kind === 'recovered' && isIdle
          ? [dismissAction, { ...openAction, emphasis: 'primary' }]
          : [{ ...dismissAction, emphasis: 'primary' }]
      }
      onClose={dismissAction.onPress}
    />
  );
}
