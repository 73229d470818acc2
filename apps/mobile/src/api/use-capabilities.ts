import { type Capabilities, capabilitiesSchema } from '@earmark/contract/capabilities';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useIsOnline } from '@/platform/services';

import type { AiEngine } from './ai-engine';
import { useAiEngine } from './use-ai-engine';

const STORAGE_KEY = 'capabilities';

async function loadCapabilities(aiEngine: AiEngine): Promise<Capabilities> {
  try {
    const capabilities = await aiEngine.getCapabilities();
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(capabilities));
    return capabilities;
  } catch (error) {
    const storedJson = await AsyncStorage.getItem(STORAGE_KEY);
    if (storedJson === null) {
      throw error;
    }
    return capabilitiesSchema.parse(JSON.parse(storedJson));
  }
}

/** Returns the server's languages, or its last reply while it cannot be reached. */
export function useCapabilities(): UseQueryResult<Capabilities> {
  const aiEngine = useAiEngine();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['capabilities', isOnline],
    queryFn: () => loadCapabilities(aiEngine),
    placeholderData: keepPreviousData,
  });
}
