import { SUMMARY_TEMPLATES, type SummaryTemplate } from '@earmark/contract/summaries';
import { StyleSheet, View } from 'react-native';

import { listActionItems } from '@/action-items/action-item-rows';
import { showActionSheet } from '@/components/action-sheet-store';
import { Button } from '@/components/Button';
import { QueryFallback } from '@/components/QueryFallback';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/toast-store';
import { GenerationNotice } from '@/generation/GenerationNotice';
import { GenerationPrompt } from '@/generation/GenerationPrompt';
import { useJobState } from '@/jobs/use-job-state';
import type { Recording } from '@/storage/schema/recordings';
import { actionItems, summaries } from '@/storage/schema/summaries';
import { useLibrary } from '@/storage/use-library';
import { useLibraryQuery } from '@/storage/use-library-query';
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '@/theme/layout';

import { requestSummary } from './summary-job';
import { getSummary } from './summary-rows';
import { TEMPLATE_DESCRIPTIONS } from './summary-templates';
import { SummaryList, type SummaryMatch } from './SummaryList';

interface SummaryTabProps {
  recording: Recording;
  match?: SummaryMatch;
}

export function SummaryTab({ recording, match }: SummaryTabProps) {
  const { database } = useLibrary();
  const jobState = useJobState('summary', recording.id);
  const query = useLibraryQuery({
    key: ['summary', recording.id],
    tables: [summaries, actionItems],
    load: async () => ({
      summary: await getSummary(database, recording.id),
      actionItems: await listActionItems(database, recording.id),
    }),
  });
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  const { summary } = query.data;

  function generateSummary(template: SummaryTemplate) {
    requestSummary(database, recording.id, template).catch(showErrorToast);
  }

  function showTemplatePicker() {
    showActionSheet({
      title: 'Choose a template',
      actions: SUMMARY_TEMPLATES.map((template) => ({
        ...TEMPLATE_DESCRIPTIONS[template],
        checked: template === summary?.template,
        onPress: () => generateSummary(template),
      })),
    });
  }

  const prompt = (
    <GenerationPrompt
      recording={recording}
      jobState={jobState}
      isLoading={query.isFetching}
      icon="summary"
      title="No summary yet"
      pendingTitle="Summary on its way"
      message="Get the key points and action items. Tap any line to hear where it came from."
      buttonTitle="Summarise"
      onGenerate={showTemplatePicker}
    />
  );
  const toolbar = summary && (
    <View style={styles.toolbar}>
      <Text variant="subtitle" color="secondaryText">
        {TEMPLATE_DESCRIPTIONS[summary.template].title} summary
      </Text>
      {!jobState && summary.transcriptVersion === recording.transcriptVersion && (
        <Button
          variant="plain"
          size="small"
          title="Regenerate"
          accessibilityLabel="Regenerate"
          disabled={recording.transcriptStatus !== 'done'}
          onPress={showTemplatePicker}
        />
      )}
    </View>
  );

  return (
    <View style={styles.tab}>
      <GenerationNotice
        recording={recording}
        resultVersion={summary?.transcriptVersion}
        jobState={jobState}
        processingLabel="Summarising"
        onRegenerate={showTemplatePicker}
      />
      {summary || query.data.actionItems.length > 0 ? (
        <SummaryList
          {...query.data}
          recording={recording}
          header={toolbar ?? prompt}
          match={match}
        />
      ) : (
        prompt
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, paddingTop: 4 },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET_SIZE,
    marginBottom: -10,
    paddingLeft: SCREEN_MARGIN,
  },
});
