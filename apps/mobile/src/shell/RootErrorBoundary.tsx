import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { ThemeProvider } from '@/theme/ThemeProvider';

import { FailureScreen } from './FailureScreen';

export function RootErrorBoundary({ retry }: ErrorBoundaryProps) {
  useEffect(() => hideSplashScreen(), []);
  return (
    <ThemeProvider appearance="system">
      <FailureScreen
        title="Something went wrong"
        message="Your recordings are safe."
        onRetry={() => void retry()}
      />
    </ThemeProvider>
  );
}
