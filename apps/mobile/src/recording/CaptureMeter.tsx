import { LevelMeter } from './LevelMeter';
import { useRecorderState } from './use-recorder';

/** The level meter of the running capture. */
export function CaptureMeter({ height }: { height?: number }) {
  const { levels, durationMs, bookmarkPositionsMs } = useRecorderState((state) => state);
  return (
    <LevelMeter
      levels={levels}
      durationMs={durationMs}
      bookmarkPositionsMs={bookmarkPositionsMs}
      height={height}
    />
  );
}
