import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/platform/use-required-context';

import type { LiveController } from './live-controller';
import type { LiveState } from './live-transcription';

export const LiveContext = createContext<LiveController | null>(null);

export function useLiveController(): LiveController {
  return useRequiredContext(LiveContext, 'LiveContext');
}

export function useLiveState<Value>(selector: (state: LiveState) => Value): Value {
  return useStore(useLiveController().store, selector);
}
