import { IconButton } from '@/components/IconButton';

import type { PlayableRecording } from './player';
import { useIsPlaying, usePlayer } from './use-player';

interface PlayButtonProps {
  recording: PlayableRecording;
  size?: number;
  /** Appended to the label, to tell apart the buttons of a list. */
  accessibilityTitle?: string;
}

export function PlayButton({ recording, size = 34, accessibilityTitle }: PlayButtonProps) {
  const player = usePlayer();
  const isPlaying = useIsPlaying(recording.id);
  const actionName = isPlaying ? 'Pause' : 'Play';
  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      accessibilityLabel={accessibilityTitle ? `${actionName} ${accessibilityTitle}` : actionName}
      size={size}
      color={recording.isPlayable ? 'text' : 'secondaryText'}
      onPress={() => void (isPlaying ? player.pause() : player.play(recording))}
    />
  );
}
