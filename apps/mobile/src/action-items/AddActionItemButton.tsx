import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { useLibrary } from '@/storage/use-library';

import { addActionItem } from './action-item-rows';
import { ActionItemDialog } from './ActionItemDialog';

export function AddActionItemButton({ recordingId }: { recordingId: string }) {
  const { database } = useLibrary();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        size="small"
        icon="add"
        title="Add action item"
        accessibilityLabel="Add action item"
        onPress={() => setIsAdding(true)}
        style={styles.button}
      />
      {isAdding && (
        <ActionItemDialog
          onSubmit={(fields) => addActionItem(database, { ...fields, recordingId })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
