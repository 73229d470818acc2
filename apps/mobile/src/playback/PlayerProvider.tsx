import { type ReactNode, useEffect, useState } from 'react';

import { showErrorToast } from '@/components/toast-store';
import { useServices } from '@/platform/services';
import { useMicrophone } from '@/recording/use-recorder';
import { useLibrary } from '@/storage/use-library';

import { createPlayer } from './player';
import { PlayerContext } from './use-player';

export function PlayerProvider({ children }: { children: ReactNode }) {
  const { audioPlayer } = useServices();
  const library = useLibrary();
  const microphone = useMicrophone();
  const [player] = useState(() =>
    createPlayer({
      library,
      audioPlayer,
      microphone,
      onError: showErrorToast,
    }),
  );

  useEffect(() => {
    const stopObserving = player.startObserving();
    return () => {
      stopObserving();
      void player.stop();
    };
  }, [player]);

  return <PlayerContext value={player}>{children}</PlayerContext>;
}
