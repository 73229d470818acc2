import { useMemo } from 'react';

import type { Recording } from '@/storage/schema/recordings';

import { getSpeakerColorRanges, type SpeakerColorRange } from './speakers';
import { useSegments } from './use-segments';

export function useSpeakerColorRanges({
  id,
  durationSec,
}: Pick<Recording, 'id' | 'durationSec'>): SpeakerColorRange[] {
  const { data: segments } = useSegments(id);
  return useMemo(
    () => getSpeakerColorRanges(segments ?? [], durationSec * 1000),
    [segments, durationSec],
  );
}
