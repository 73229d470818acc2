import { createContext } from 'react';

import { useRequiredContext } from '@/platform/use-required-context';

import type { Library } from './library';

export const LibraryContext = createContext<Library | null>(null);

export function useLibrary(): Library {
  return useRequiredContext(LibraryContext, 'LibraryContext');
}
