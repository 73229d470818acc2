import type { LanguagePair } from '@earmark/contract/capabilities';
import { hasLanguagePair } from '@earmark/contract/live';
import { StyleSheet, View } from 'react-native';

import { getLanguageName } from '@/api/language-names';
import { useCapabilities } from '@/api/use-capabilities';
import { playHaptic } from '@/components/haptics';
import { HeaderButton } from '@/components/HeaderButton';
import { showToast } from '@/components/toast-store';
import { SCREEN_MARGIN } from '@/theme/layout';

import { LanguageButton } from './LanguageButton';
import { findClosestPair } from './live-languages';

interface LanguagePairRowProps {
  pair: LanguagePair;
  /** Leaves only the swap button enabled. */
  isLocked?: boolean;
  onChange: (pair: LanguagePair) => void;
}

export function LanguagePairRow({
  pair: { src, dst },
  isLocked = false,
  onChange,
}: LanguagePairRowProps) {
  const pairs = useCapabilities().data?.translationPairs ?? [{ src, dst }];
  const reversePair = { src: dst, dst: src };
  const canSwap = hasLanguagePair(pairs, reversePair);

  function selectSource(language: string) {
    const preferredPair = language === dst ? reversePair : { src: language, dst };
    onChange(findClosestPair(pairs, preferredPair) ?? preferredPair);
  }

  function swapLanguages() {
    if (canSwap) {
      playHaptic('selection');
      onChange(reversePair);
    } else {
      showToast(
        `${getLanguageName(dst)} to ${getLanguageName(src)} isn't installed on your server.`,
      );
    }
  }

  return (
    <View style={styles.row}>
      <LanguageButton
        label="Translate from"
        language={src}
        languages={pairs.map((pair) => pair.src)}
        isLocked={isLocked}
        onSelect={selectSource}
      />
      <HeaderButton
        icon="swap"
        accessibilityLabel="Swap languages"
        color={canSwap ? 'accent' : 'secondaryText'}
        onPress={swapLanguages}
      />
      <LanguageButton
        label="Translate to"
        language={dst}
        languages={pairs.filter((pair) => pair.src === src).map((pair) => pair.dst)}
        isLocked={isLocked}
        onSelect={(language) => onChange({ src, dst: language })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8,
  },
});
