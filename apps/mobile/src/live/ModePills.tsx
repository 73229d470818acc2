import type { LiveMode } from '@earmark/contract/live';
import { router } from 'expo-router';

import { Pill } from '@/components/Pill';
import { PillRow } from '@/components/PillRow';

const MODE_OPTIONS = [
  { mode: 'note', title: 'Voice note', icon: 'voiceNote' },
  { mode: 'translate', title: 'Live translation', icon: 'translate' },
] as const;

interface ModePillsProps {
  selectedMode: LiveMode;
  /** Disables the other mode. */
  isLocked?: boolean;
}

export function ModePills({ selectedMode, isLocked = false }: ModePillsProps) {
  return (
    <PillRow role="radiogroup">
      {MODE_OPTIONS.map(({ mode, title, icon }) => (
        <Pill
          key={mode}
          role="radio"
          title={title}
          icon={icon}
          selected={mode === selectedMode}
          disabled={isLocked && mode !== selectedMode}
          onPress={() => router.setParams({ mode })}
        />
      ))}
    </PillRow>
  );
}
