import { Pill } from '@/components/Pill';

import { usePlaybackState, usePlayer } from './use-player';

const PLAYBACK_RATES = [1, 1.5, 2] as const;

export function RateButton() {
  const player = usePlayer();
  const rate = usePlaybackState((state) => state.rate);
  const nextRate = PLAYBACK_RATES.find((candidate) => candidate > rate) ?? PLAYBACK_RATES[0];
  return (
    <Pill
      title={`${rate}×`}
      accessibilityLabel={`Playback speed ${rate}×`}
      selected={rate !== 1}
      onPress={() => void player.setRate(nextRate)}
    />
  );
}
