import { MAX_SEGMENT_COUNT } from '@earmark/contract/limits';
import { and, type Column, desc, eq, exists, isNotNull, or, sql } from 'drizzle-orm';

import type { Database } from '@/storage/database';
import { IS_LISTED_RECORDING } from '@/storage/recording-rows';
import { type Recording, recordings } from '@/storage/schema/recordings';
import { summaries, type Summary } from '@/storage/schema/summaries';
import { segments } from '@/storage/schema/transcripts';
import { parseSummaryBody } from '@/summary/summary-body';

import { containsTerm } from './contains-term';
import { matchesQuery, parseSearchTerms } from './match-ranges';

/** The matches of each kind that a recording shows until the user asks for all of them. */
const PREVIEW_MATCH_COUNT = 3;

export interface SearchMatch {
  tab: 'transcript' | 'summary';
  text: string;
  startMs: number | null;
  segmentId?: string;
  speakerLabel?: string;
}

export interface SearchGroup {
  recording: Pick<Recording, 'id' | 'title' | 'createdAt'>;
  matches: SearchMatch[];
  hasMoreMatches: boolean;
}

interface SearchOptions {
  recordingLimit: number;
  /** The recordings for which every match is returned. */
  expandedIds: string[];
}

function containsQuery(column: Column, query: string) {
  return and(...parseSearchTerms(query).map((term) => containsTerm(column, term)));
}

async function findTranscriptMatches(
  database: Database,
  recordingId: string,
  query: string,
  limit: number,
): Promise<SearchMatch[]> {
  const rows = await database
    .select()
    .from(segments)
    .where(and(eq(segments.recordingId, recordingId), containsQuery(segments.searchText, query)))
    .orderBy(segments.position)
    .limit(limit);
  return rows.map(({ id, startMs, speakerLabel, text, translatedText }) => ({
    tab: 'transcript',
    text: translatedText && !matchesQuery(text, query) ? translatedText : text,
    startMs,
    segmentId: id,
    speakerLabel,
  }));
}

function findSummaryMatches(
  summary: Pick<Summary, 'body' | 'itemStartTimesMs'>,
  query: string,
): SearchMatch[] {
  return parseSummaryBody(summary)
    .filter(({ text }) => matchesQuery(text, query))
    .map(({ text, startMs }) => ({ tab: 'summary', text, startMs }));
}

function findMatchingRecordings(database: Database, query: string, limit: number) {
  const matchingSegments = database
    .select({ isMatch: sql`1` })
    .from(segments)
    .where(and(eq(segments.recordingId, recordings.id), containsQuery(segments.searchText, query)));
  return database
    .select({
      recording: { id: recordings.id, title: recordings.title, createdAt: recordings.createdAt },
      summary: { body: summaries.body, itemStartTimesMs: summaries.itemStartTimesMs },
    })
    .from(recordings)
    .leftJoin(
      summaries,
      and(eq(summaries.recordingId, recordings.id), containsQuery(summaries.searchText, query)),
    )
    .where(
      and(
        IS_LISTED_RECORDING,
        or(
          containsQuery(recordings.searchText, query),
          isNotNull(summaries.id),
          exists(matchingSegments),
        ),
      ),
    )
    .orderBy(desc(recordings.createdAt))
    .limit(limit);
}

/** Searches titles, transcripts and summaries outside the recycle bin, newest recording first. */
export async function searchLibrary(
  database: Database,
  query: string,
  { recordingLimit, expandedIds }: SearchOptions,
): Promise<{ groups: SearchGroup[]; hasMoreGroups: boolean }> {
  const rows =
    parseSearchTerms(query).length > 0
      ? await findMatchingRecordings(database, query, recordingLimit)
      : [];
  const groups: SearchGroup[] = [];
  for (const { recording, summary } of rows) {
    const matchLimit = expandedIds.includes(recording.id) ? MAX_SEGMENT_COUNT : PREVIEW_MATCH_COUNT;
    const matchLists = [
      await findTranscriptMatches(database, recording.id, query, matchLimit + 1),
      summary ? findSummaryMatches(summary, query) : [],
    ];
    const matches = matchLists.flatMap((matchList) => matchList.slice(0, matchLimit));
    // A summary can hold all the query's words without holding them in one line.
    if (matches.length > 0 || matchesQuery(recording.title, query)) {
      groups.push({
        recording,
        matches,
        hasMoreMatches: matchLists.some((matchList) => matchList.length > matchLimit),
      });
    }
  }
  return { groups, hasMoreGroups: rows.length === recordingLimit };
}
