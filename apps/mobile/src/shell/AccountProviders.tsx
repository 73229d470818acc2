import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useLayoutEffect, useState } from 'react';

import type { Account } from '@/account/session-manager';
import { AccountContext } from '@/account/use-session';
import { ApiConnectionContext } from '@/api/use-api-connection';
import { removeActionSheet } from '@/components/action-sheet-store';
import { hideToast } from '@/components/toast-store';
import { LibraryContext } from '@/storage/use-library';
import { reloadQueriesOnChange } from '@/storage/use-library-query';

import { FeatureProviders } from './FeatureProviders';
import { createQueryClient } from './query-client';

interface AccountProvidersProps {
  account: Account;
  children: ReactNode;
}

export function AccountProviders({ account, children }: AccountProvidersProps) {
  const { library, connection } = account;
  const [queryClient] = useState(createQueryClient);

  // A layout effect subscribes before the children's effects start reading and writing.
  useLayoutEffect(() => reloadQueriesOnChange(library, queryClient), [library, queryClient]);

  // The hosts outlive the account, and its actions must not stay usable after a sign-out.
  useEffect(
    () => () => {
      removeActionSheet();
      hideToast();
    },
    [],
  );

  return (
    <AccountContext value={account}>
      <ApiConnectionContext value={connection}>
        <LibraryContext value={library}>
          <QueryClientProvider client={queryClient}>
            <FeatureProviders>{children}</FeatureProviders>
          </QueryClientProvider>
        </LibraryContext>
      </ApiConnectionContext>
    </AccountContext>
  );
}
