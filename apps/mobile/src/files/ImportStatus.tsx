import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/Dialog';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { formatCount } from '@/formatting/format-quantity';
import { SCREEN_MARGIN } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

import type { DocumentImport } from './use-document-import';

/** Shows the progress of an import, and afterwards the files that it refused. */
export function ImportStatus({ documentImport }: { documentImport: DocumentImport }) {
  const { colors } = useTheme();
  const { progress, failures, clearFailures } = documentImport;

  if (progress) {
    return (
      <View style={styles.progress}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <View style={styles.description}>
          <Text variant="caption" color="secondaryText" numberOfLines={1} ellipsizeMode="middle">
            Importing {progress.fileIndex + 1} of {progress.fileCount}: {progress.fileName}
          </Text>
          {progress.fileCount > 1 && (
            <ProgressBar
              fraction={progress.fileIndex / progress.fileCount}
              accessibilityLabel="Import progress"
            />
          )}
        </View>
      </View>
    );
  }
  if (failures.length === 0) {
    return null;
  }
  return (
    <Dialog
      title={`Couldn't import ${formatCount(failures.length, 'file')}`}
      actions={[{ title: 'OK', emphasis: 'primary', onPress: clearFailures }]}
      onClose={clearFailures}
    >
      {failures.map(({ fileName, message }, index) => (
        <View key={index} accessible>
          <Text variant="rowTitle">{fileName}</Text>
          <Text variant="subtitle" color="secondaryText">
            {message}
          </Text>
        </View>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
  description: { flex: 1, gap: 6 },
});
