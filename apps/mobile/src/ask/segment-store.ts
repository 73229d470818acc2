import type { SegmentStore } from '@earmark/contract/retrieval';
import { and, between, eq, or, sql } from 'drizzle-orm';

import { SOURCE_SEGMENT_COLUMNS } from '@/generation/transcript-snapshot';
import { containsTerm } from '@/search/contains-term';
import type { Database } from '@/storage/database';
import { IS_LISTED_RECORDING } from '@/storage/recording-rows';
import { recordings } from '@/storage/schema/recordings';
import { segments } from '@/storage/schema/transcripts';

/** Matches the recordings that a question may use: one or all, never those in the recycle bin. */
function isRecordingInScope(scopeRecordingId: string | null) {
  return and(
    IS_LISTED_RECORDING,
    scopeRecordingId ? eq(recordings.id, scopeRecordingId) : undefined,
  );
}

export async function countTranscriptsInScope(
  database: Database,
  scopeRecordingId: string | null,
): Promise<number> {
  return database.$count(
    recordings,
    and(isRecordingInScope(scopeRecordingId), eq(recordings.transcriptStatus, 'done')),
  );
}

export function createSegmentStore(
  database: Database,
  scopeRecordingId: string | null,
): SegmentStore {
  const isInScope = isRecordingInScope(scopeRecordingId);
  const ownSegments = sql`${segments} WHERE ${segments.recordingId} = ${recordings.id}`;

  return {
    async countSegments() {
      const [row] = await database.values<[number]>(
        sql`SELECT total((SELECT max(${segments.position}) + 1 FROM ${ownSegments})) FROM ${recordings} WHERE ${isInScope}`,
      );
      return row?.[0] ?? 0;
    },

    async findTermMatches(terms) {
      const maskRange = 2 ** terms.length;
      const termMask = sql.join(
        terms.map((term, index) => sql`(${containsTerm(segments.searchText, term)} << ${index})`),
        sql` | `,
      );
      // A common word matches tens of thousands of rows, so each recording's matches leave SQLite as
      // one string. LIMIT -1 stops SQLite from flattening the subquery and evaluating each LIKE twice.
      const rows = await database.values<[string, string | null]>(sql`
        SELECT ${recordings.id}, (
          SELECT group_concat(position << ${terms.length} | mask)
          FROM (SELECT ${segments.position}, ${termMask} AS mask FROM ${ownSegments} LIMIT -1)
          WHERE mask > 0
        )
        FROM ${recordings} WHERE ${isInScope}`);
      return rows.flatMap(([recordingId, packedMatches]) =>
        (packedMatches?.split(',') ?? []).map(Number).map((packedMatch) => ({
          recordingId,
          position: Math.floor(packedMatch / maskRange),
          termMask: packedMatch % maskRange,
        })),
      );
    },

    async loadRanges(ranges) {
      const rangeConditions = ranges.map(({ recordingId, firstPosition, lastPosition }) =>
        and(
          eq(segments.recordingId, recordingId),
          between(segments.position, firstPosition, lastPosition),
        ),
      );
      return database
        .select({ ...SOURCE_SEGMENT_COLUMNS, position: segments.position })
        .from(segments)
        .where(or(...rangeConditions) ?? sql`FALSE`);
    },
  };
}
