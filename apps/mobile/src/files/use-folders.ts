import { folders, recordings } from '@/storage/schema/recordings';
import { useLibraryQuery } from '@/storage/use-library-query';

import { listFolders } from './folder-rows';

export function useFolders() {
  return useLibraryQuery({ key: ['folders'], tables: [folders, recordings], load: listFolders });
}
