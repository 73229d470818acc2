import { createContext } from 'react';

import { useForegroundStore } from '@/platform/use-foreground-store';
import { useRequiredContext } from '@/platform/use-required-context';

import type { Microphone } from './microphone';
import type { Recorder } from './recorder';
import type { RecorderState } from './recorder-state';

export const RecorderContext = createContext<{ recorder: Recorder; microphone: Microphone } | null>(
  null,
);

export function useRecorder(): Recorder {
  return useRequiredContext(RecorderContext, 'RecorderContext').recorder;
}

export function useMicrophone(): Microphone {
  return useRequiredContext(RecorderContext, 'RecorderContext').microphone;
}

/** Re-renders the calling component only when the selected value changes. */
export function useRecorderState<Value>(selector: (state: RecorderState) => Value): Value {
  return useForegroundStore(useRecorder().store, selector);
}
