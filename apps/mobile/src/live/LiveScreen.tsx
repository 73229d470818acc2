import { router } from 'expo-router';
import { useEffect } from 'react';

import { useRecorderState } from '@/recording/use-recorder';
import { isLiveSource } from '@/storage/recording-rows';

import { LiveRecording } from './LiveRecording';
import { LiveSetup, type LiveSetupProps } from './LiveSetup';

export function LiveScreen({ mode, startsAtOnce }: LiveSetupProps) {
  const isRecording = useRecorderState(
    ({ source, status }) => isLiveSource(source) && status !== 'starting',
  );

  // A start parameter that outlived a running recording would begin another when it stops.
  useEffect(() => {
    if (isRecording && startsAtOnce) {
      router.setParams({ start: undefined });
    }
  }, [isRecording, startsAtOnce]);

  return isRecording ? <LiveRecording /> : <LiveSetup mode={mode} startsAtOnce={startsAtOnce} />;
}
