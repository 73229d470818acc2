import { router } from 'expo-router';

import { GroupedRow } from '@/components/GroupedRow';
import { GroupedSection } from '@/components/GroupedSection';
import { formatCount, formatSize } from '@/formatting/format-quantity';
import { recordings } from '@/storage/schema/recordings';
import { useLibrary } from '@/storage/use-library';
import { useLibraryQuery } from '@/storage/use-library-query';

import { getStorageUsage } from './storage-usage';

export function StorageSection() {
  const library = useLibrary();
  const { data: usage } = useLibraryQuery({
    key: ['storageUsage'],
    tables: [recordings],
    load: () => getStorageUsage(library),
  });

  return (
    <GroupedSection
      header="Library"
      footer="Your recordings are kept only on this phone. Back them up before you change phones."
    >
      <GroupedRow
        icon="storage"
        title="Storage used"
        subtitle={usage && formatCount(usage.recordingCount, 'recording')}
        value={usage && formatSize(usage.sizeBytes)}
      />
      <GroupedRow
        icon="history"
        title="Back up and restore"
        chevron
        onPress={() => router.push('/backup')}
      />
    </GroupedSection>
  );
}
