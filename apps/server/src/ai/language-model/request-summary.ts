import { foldSearchText } from '@earmark/contract/search-text';
import type { SummaryRequest, SummaryResponse } from '@earmark/contract/summaries';
import { normalizeSingleLine } from '@earmark/contract/text-fields';

import { resolveDueDate } from '../text-analysis/actions/due-dates';
import { SECTION_HEADINGS } from '../text-analysis/summary/section-headings';
import { createLineReference, renderSummary } from '../text-analysis/summary/summary-document';
import type { GenerationOptions } from '../text-analysis/text-engine';
import type { LanguageModelSettings } from './chat-client';
import { createTranscriptLines, generateInChunks, type InputLine } from './chunked-generation';
import { mergeGroups, removeDuplicateLines, resolveCitations } from './cited-lines';
import {
  BOOKMARK_MARKER,
  CONDENSING_PROMPT,
  createSummaryPrompt,
  hasSubheadings,
  MAX_KEY_POINT_COUNT,
} from './summary-prompt';

/** Marks the line that was being spoken, or had just been spoken, at each bookmark. */
function markBookmarkedLines(lines: InputLine[], bookmarkTimesMs: number[]): InputLine[] {
  const bookmarkedLines = new Set(
    bookmarkTimesMs.map((timeMs) =>
      lines.findLast(({ segments }) => segments.some(({ startMs }) => startMs <= timeMs)),
    ),
  );
  return lines.map((line) =>
    bookmarkedLines.has(line) ? { ...line, text: `${BOOKMARK_MARKER} ${line.text}` } : line,
  );
}

/** Has the model merge the chunks' key points until few enough remain or it stops reducing them. */
async function condenseKeyPoints(
  settings: LanguageModelSettings,
  keyPoints: InputLine[],
  signal?: AbortSignal,
): Promise<InputLine[]> {
  if (keyPoints.length <= MAX_KEY_POINT_COUNT) {
    return keyPoints;
  }
  const results = await generateInChunks(settings, CONDENSING_PROMPT, keyPoints, { signal });
  const mergedPoints = removeDuplicateLines(
    results.flatMap((result) => resolveCitations(result.reply.keyPoints, result)),
  );
  const isReduced = mergedPoints.length > 0 && mergedPoints.length < keyPoints.length;
  return isReduced ? condenseKeyPoints(settings, mergedPoints, signal) : keyPoints;
}

/** Returns `name` if the transcript or its speaker labels contain it. */
function verifyName(name: string, foldedTranscript: string): string | undefined {
  const normalizedName = normalizeSingleLine(name);
  const isSpoken =
    normalizedName !== '' && foldedTranscript.includes(foldSearchText(normalizedName));
  return isSpoken ? normalizedName : undefined;
}

export async function requestSummary(
  settings: LanguageModelSettings,
  { template, language, segments, recordedAt, bookmarkTimesMs = [] }: SummaryRequest,
  options?: GenerationOptions,
): Promise<SummaryResponse> {
  const lines = markBookmarkedLines(createTranscriptLines(segments), bookmarkTimesMs);
  const prompt = createSummaryPrompt(template, language);
  const results = await generateInChunks(settings, prompt, lines, options);

  const keyPoints = removeDuplicateLines(
    results.flatMap((result) => resolveCitations(result.reply.keyPoints, result)),
  );
  const groups = results.flatMap((result) =>
    result.reply.groups.map(({ section, title, notes }) => ({
      section,
      title: hasSubheadings(section) ? title : '',
      lines: resolveCitations(notes, result),
    })),
  );
  const tasks = removeDuplicateLines(
    results.flatMap((result) => resolveCitations(result.reply.actionItems, result)),
  );
  const foldedTranscript = foldSearchText(lines.map(({ text }) => text).join('\n'));

  return renderSummary({
    keyPoints: (await condenseKeyPoints(settings, keyPoints, options?.signal)).map(
      createLineReference,
    ),
    sections: SECTION_HEADINGS[template].map((heading) => ({
      heading,
      groups: mergeGroups(groups.filter(({ section }) => section === heading)).map((group) => ({
        subheading: group.title,
        lines: group.lines.map(createLineReference),
      })),
    })),
    actionItems: tasks.map((task) => ({
      ...createLineReference(task),
      assigneeName: verifyName(task.assignee, foldedTranscript),
      dueDate: resolveDueDate(task.deadline, recordedAt),
    })),
  });
}
