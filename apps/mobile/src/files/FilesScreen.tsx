import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { showActionSheet } from '@/components/action-sheet-store';
import { HeaderButton } from '@/components/HeaderButton';
import { SearchField } from '@/components/SearchField';
import { TabScreen } from '@/components/TabScreen';
import { SearchResults } from '@/search/SearchResults';
import { folders } from '@/storage/schema/recordings';
import { useLibraryQuery } from '@/storage/use-library-query';
import { SCREEN_MARGIN } from '@/theme/layout';

import { listFolders } from './folder-rows';
import { FolderPills } from './FolderPills';
import { ImportStatus } from './ImportStatus';
import { RecordControls } from './RecordControls';
import { RecordingList } from './RecordingList';
import { SelectionToolbar } from './SelectionToolbar';
import { useDocumentImport } from './use-document-import';
import { useSelection } from './use-selection';

export function FilesScreen() {
  const { data: userFolders = [] } = useLibraryQuery({
    key: ['folders'],
    tables: [folders],
    load: listFolders,
  });
  const [selectedFolderId, setSelectedFolderId] = useState<string | null>(null);
  const [query, setQuery] = useState('');
  const selection = useSelection();
  const documentImport = useDocumentImport();

  // The selected folder can have been deleted in the folder manager.
  const folderId = userFolders.find(({ id }) => id === selectedFolderId)?.id ?? null;
  const { selectedIds } = selection;

  function selectFolder(newFolderId: string | null) {
    selection.endSelection();
    setSelectedFolderId(newFolderId);
  }

  function changeQuery(newQuery: string) {
    selection.endSelection();
    setQuery(newQuery);
  }

  function startSelection() {
    setQuery('');
    selection.selectIds([]);
  }

  function startImport() {
    documentImport.startImport(folderId);
  }

  function showMenu() {
    showActionSheet({
      actions: [
        { title: 'Select', icon: 'select', onPress: startSelection },
        {
          title: 'Import',
          icon: 'import',
          disabled: documentImport.progress !== null,
          onPress: startImport,
        },
        {
          title: 'Action items',
          icon: 'actionItems',
          onPress: () => router.navigate('/action-items'),
        },
        { title: 'Folders', icon: 'folderSettings', onPress: () => router.navigate('/folders') },
      ],
    });
  }

  const headerButtons = selectedIds ? (
    <HeaderButton
      filled
      icon="check"
      accessibilityLabel="Done selecting"
      onPress={selection.endSelection}
    />
  ) : (
    <>
      <HeaderButton icon="ask" accessibilityLabel="Ask" onPress={() => router.navigate('/ask')} />
      <HeaderButton icon="more" accessibilityLabel="Files menu" onPress={showMenu} />
    </>
  );

  return (
    <TabScreen
      title={selectedIds ? `${selectedIds.size} selected` : 'Files'}
      actions={headerButtons}
      scrollable={false}
      footer={selectedIds && <SelectionToolbar selection={selection} folderId={folderId} />}
    >
      <View style={styles.search}>
        <SearchField
          accessibilityLabel="Search recordings"
          placeholder="Titles, transcripts, summaries"
          value={query}
          onChangeText={changeQuery}
        />
      </View>
      <ImportStatus documentImport={documentImport} />
      {query.trim() === '' ? (
        <>
          <FolderPills
            folders={userFolders}
            selectedFolderId={folderId}
            onSelectFolder={selectFolder}
          />
          <RecordingList folderId={folderId} selection={selection} onImport={startImport} />
          {!selectedIds && <RecordControls folderId={folderId} />}
        </>
      ) : (
        <SearchResults query={query} />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 6 },
});
