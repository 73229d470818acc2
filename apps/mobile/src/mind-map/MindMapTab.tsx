import { useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { QueryFallback } from '@/components/QueryFallback';
import { showErrorToast } from '@/components/toast-store';
import { GenerationNotice } from '@/generation/GenerationNotice';
import { GenerationPrompt } from '@/generation/GenerationPrompt';
import { useJobState } from '@/jobs/use-job-state';
import { usePlayer } from '@/playback/use-player';
import { mindMaps } from '@/storage/schema/mind-maps';
import { type Recording, recordings } from '@/storage/schema/recordings';
import { useLibrary } from '@/storage/use-library';
import { useLibraryQuery } from '@/storage/use-library-query';

import { requestMindMap } from './mind-map-job';
import { getMindMap } from './mind-map-rows';
import { MindMapCanvas } from './MindMapCanvas';

export function MindMapTab({ recording }: { recording: Recording }) {
  const { database } = useLibrary();
  const player = usePlayer();
  const jobState = useJobState('mindMap', recording.id);
  const [canvasSize, setCanvasSize] = useState<LayoutRectangle>();
  const query = useLibraryQuery({
    key: ['mindMap', recording.id],
    tables: [mindMaps, recordings],
    load: () => getMindMap(database, recording.id),
  });
  if (!query.isSuccess) {
    return <QueryFallback query={query} />;
  }
  const mindMap = query.data;

  function generateMindMap() {
    requestMindMap(database, recording.id).catch(showErrorToast);
  }

  const regenerateButton = !jobState &&
    mindMap?.transcriptVersion === recording.transcriptVersion && (
      <IconButton
        icon="refresh"
        accessibilityLabel="Regenerate"
        disabled={recording.transcriptStatus !== 'done'}
        onPress={generateMindMap}
      />
    );

  return (
    <View style={styles.fill}>
      <GenerationNotice
        recording={recording}
        resultVersion={mindMap?.transcriptVersion}
        jobState={jobState}
        processingLabel="Drawing the mind map"
        onRegenerate={generateMindMap}
      />
      {!mindMap && (
        <GenerationPrompt
          recording={recording}
          jobState={jobState}
          isLoading={query.isFetching}
          icon="mindMap"
          title="No mind map yet"
          pendingTitle="Mind map on its way"
          message="See the topics at a glance. Tap one to hear it."
          buttonTitle="Create mind map"
          onGenerate={generateMindMap}
        />
      )}
      {mindMap && (
        <View
          testID="mind-map"
          style={styles.fill}
          onLayout={(event) => setCanvasSize(event.nativeEvent.layout)}
        >
          {canvasSize && (
            <MindMapCanvas
              key={mindMap.nodes[0]?.id}
              nodes={mindMap.nodes}
              size={canvasSize}
              toolbarActions={regenerateButton}
              onPlayFrom={(startMs) => void player.playFrom(recording, startMs)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
