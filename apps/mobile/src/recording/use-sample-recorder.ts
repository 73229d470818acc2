import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/platform/services';
import { useLibrary } from '@/storage/use-library';

import { createSampleRecorder, type SampleCommands, type SampleState } from './sample-recorder';
import { useMicrophone } from './use-recorder';

/** Records a clip of under `maxDurationSec`. The commands report a failure through `error`. */
export function useSampleRecorder(maxDurationSec: number): SampleState & SampleCommands {
  const { audioCapture } = useServices();
  const library = useLibrary();
  const microphone = useMicrophone();
  const [{ store, startSample, stopSample }] = useState(() =>
    createSampleRecorder({ library, microphone, audioCapture, maxDurationSec }),
  );

  useEffect(() => () => void stopSample(), [stopSample]);

  return { ...useStore(store), startSample, stopSample };
}
