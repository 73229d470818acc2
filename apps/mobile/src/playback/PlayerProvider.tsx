import { type ReactNode, useEffect, useState } from 'react';

import { getErrorMessage } from '@/api/error-messages';
import { showToast } from '@/components/toast-store';
import { useServices } from '@/platform/services';
import { useLibrary } from '@/storage/use-library';

import { createPlayer } from './player';
import { PlayerContext } from './use-player';

export function PlayerProvider({ children }: { children: ReactNode }) {
  const { audioPlayer } = useServices();
  const library = useLibrary();
  const [player] = useState(() =>
    createPlayer({
      library,
      audioPlayer,
      preparePlayback: () => Promise.resolve(),
      onError: (error) => showToast(getErrorMessage(error)),
    }),
  );

  useEffect(() => {
    const unsubscribeFromLibrary = player.observeLibrary();
    return () => {
      unsubscribeFromLibrary();
      void player.stop();
    };
  }, [player]);

  return <PlayerContext value={player}>{children}</PlayerContext>;
}
