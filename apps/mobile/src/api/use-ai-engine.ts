import { useMemo } from 'react';

import { useServices } from '@/platform/services';

import type { AiEngine } from './ai-engine';
import { useApiConnection } from './use-api-connection';

/** Returns the signed-in account's engine, which is stable until the account changes. */
export function useAiEngine(): AiEngine {
  const { createAiEngine } = useServices();
  const connection = useApiConnection();
  return useMemo(() => createAiEngine(connection), [createAiEngine, connection]);
}
