import type { LanguagePair } from '@earmark/contract/capabilities';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';

import { useLibrary } from './use-library';

interface AccountSettings {
  transcribesAutomatically: boolean;
  transcriptionLanguage: string;
  translationPair: LanguagePair | null;
}

interface Settings {
  appearance: 'system' | 'light' | 'dark';
  settingsByUserId: Record<string, Partial<AccountSettings> | undefined>;
}

const DEFAULT_ACCOUNT_SETTINGS: AccountSettings = {
  transcribesAutomatically: false,
  transcriptionLanguage: 'en',
  translationPair: null,
};

export const useSettings = create<Settings>()(
  persist((): Settings => ({ appearance: 'system', settingsByUserId: {} }), {
    name: 'settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export async function loadSettings(): Promise<void> {
  await useSettings.persist.rehydrate();
}

function selectAccountSettings(settings: Settings, userId: string): AccountSettings {
  return { ...DEFAULT_ACCOUNT_SETTINGS, ...settings.settingsByUserId[userId] };
}

export function getAccountSettings(userId: string): AccountSettings {
  return selectAccountSettings(useSettings.getState(), userId);
}

export function useAccountSettings(): AccountSettings {
  const { userId } = useLibrary();
  return useSettings(useShallow((settings) => selectAccountSettings(settings, userId)));
}

export function updateAccountSettings(userId: string, changes: Partial<AccountSettings>): void {
  void useSettings.setState(({ settingsByUserId }) => ({
    settingsByUserId: {
      ...settingsByUserId,
      [userId]: { ...settingsByUserId[userId], ...changes },
    },
  }));
}

export function deleteAccountSettings(userId: string): void {
  void useSettings.setState(({ settingsByUserId }) => ({
    settingsByUserId: { ...settingsByUserId, [userId]: undefined },
  }));
}
