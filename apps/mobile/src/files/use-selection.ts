import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

export interface Selection {
  /** Null outside select mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Enters select mode with exactly `ids` selected. */
  selectIds: (ids: string[]) => void;
  toggleId: (id: string) => void;
  endSelection: () => void;
}

/** Holds the state of select mode, which Android's back button ends. */
export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') {
        return;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  function toggleId(id: string) {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) {
        nextIds.add(id);
      }
      return nextIds;
    });
  }

  return {
    selectedIds,
    selectIds: (ids) => setSelectedIds(new Set(ids)),
    toggleId,
    endSelection: () => setSelectedIds(null),
  };
}
