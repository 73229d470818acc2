import { LevelMeter } from './LevelMeter';
import { useRecorderState } from './use-recorder';

/** The level meter of the running capture. */
export function CaptureMeter({ height }: { height?: number }) {
  const levels = useRecorderState((state) => state.levels);
  const durationMs = useRecorderState((state) => state.durationMs);
  const bookmarkPositionsMs = useRecorderState((state) => state.bookmarkPositionsMs);
  return (
    <LevelMeter
      levels={levels}
      durationMs={durationMs}
      bookmarkPositionsMs={bookmarkPositionsMs}
      height={height}
    />
  );
}
