import { createContext } from 'react';

import { useForegroundStore } from '@/platform/use-foreground-store';
import { useRequiredContext } from '@/platform/use-required-context';

import type { LiveController } from './live-controller';
import type { LiveState } from './live-transcription';

export const LiveContext = createContext<LiveController | null>(null);

export function useLiveController(): LiveController {
  return useRequiredContext(LiveContext, 'LiveContext');
}

export function useLiveState<Value>(selector: (state: LiveState) => Value): Value {
  return useForegroundStore(useLiveController().store, selector);
}
