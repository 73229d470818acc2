import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ActionSheetHost } from '@/components/ActionSheetHost';
import { ToastHost } from '@/components/ToastHost';
import { useSettings } from '@/storage/settings';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { createQueryClient } from './query-client';
import { RootStack } from './RootStack';

export function RootLayout() {
  const [signedOutQueryClient] = useState(createQueryClient);
  const appearance = useSettings((settings) => settings.appearance);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider appearance={appearance}>
          <QueryClientProvider client={signedOutQueryClient}>
            <RootStack />
          </QueryClientProvider>
          <ActionSheetHost />
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
