import { Pressable, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Checkbox } from '@/components/Checkbox';
import { IconButton } from '@/components/IconButton';
import { getPressFeedbackStyle } from '@/components/press-feedback';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast-store';
import { formatDuration } from '@/formatting/format-duration';
import type { ActionItem } from '@/storage/schema/summaries';
import { useLibrary } from '@/storage/use-library';

import { updateActionItem } from './action-item-rows';
import { formatRelativeDueDate, isOverdue } from './due-date';

interface ActionItemRowProps {
  item: ActionItem;
  recordingTitle?: string;
  onPress: () => void;
  onShowMenu: (item: ActionItem) => void;
}

export function ActionItemRow({ item, recordingTitle, onPress, onShowMenu }: ActionItemRowProps) {
  const { database } = useLibrary();
  const { id, text, done, assigneeName, dueDate, startMs } = item;
  const now = new Date();
  const source = [startMs === null ? undefined : formatDuration(startMs), recordingTitle]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={styles.row}>
      <Checkbox
        checked={done}
        accessibilityLabel={text}
        onChange={(isChecked) =>
          void updateActionItem(database, id, { done: isChecked }).catch(showErrorToast)
        }
      />
      <Pressable
        role="button"
        onPress={onPress}
        style={({ pressed }) => [styles.content, getPressFeedbackStyle(pressed)]}
      >
        <Text color={done ? 'secondaryText' : 'text'} style={done && styles.doneText}>
          {text}
        </Text>
        <View style={styles.details}>
          {assigneeName !== null && <Badge icon="person" title={assigneeName} />}
          {dueDate !== null && (
            <Badge
              icon="calendar"
              title={`Due ${formatRelativeDueDate(dueDate, now)}`}
              tone={!done && isOverdue(dueDate, now) ? 'destructive' : 'neutral'}
            />
          )}
          {source !== '' && (
            <Text variant="caption" color="accent" tabular numberOfLines={1} style={styles.source}>
              {source}
            </Text>
          )}
        </View>
      </Pressable>
      <IconButton
        icon="more"
        color="secondaryText"
        accessibilityLabel={`Options for ${text}`}
        onPress={() => onShowMenu(item)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingHorizontal: 5 },
  content: { flex: 1, gap: 4, paddingVertical: 10 },
  doneText: { textDecorationLine: 'line-through' },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  source: { flexShrink: 1 },
});
