import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useLayoutEffect, useState } from 'react';

import type { Account } from '@/account/session-manager';
import { AccountContext } from '@/account/use-session';
import { ApiConnectionContext } from '@/api/use-api-connection';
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
