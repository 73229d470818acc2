import { Pressable, StyleSheet } from 'react-native';

import { getLanguageName } from '@/api/language-names';
import { showActionSheet } from '@/components/action-sheet-store';
import { Icon } from '@/components/Icon';
import { getPressFeedbackStyle } from '@/components/press-feedback';
import { Text } from '@/components/Text';
import { CORNER_RADIUS, TOUCH_TARGET_SIZE } from '@/theme/layout';
import { useTheme } from '@/theme/theme';
import { HEADER_MAX_FONT_SCALE } from '@/theme/typography';

interface LanguageButtonProps {
  /** The picker's title. */
  label: string;
  language: string;
  languages: string[];
  isLocked?: boolean;
  onSelect: (language: string) => void;
}

export function LanguageButton({
  label,
  language,
  languages,
  isLocked,
  onSelect,
}: LanguageButtonProps) {
  const { colors } = useTheme();

  function showPicker() {
    const actions = [...new Set(languages)]
      .map((option) => ({
        title: getLanguageName(option),
        checked: option === language,
        onPress: () => onSelect(option),
      }))
      .sort((left, right) => left.title.localeCompare(right.title));
    showActionSheet({ title: label, actions });
  }

  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${getLanguageName(language)}`}
      disabled={isLocked}
      onPress={showPicker}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors.field },
        getPressFeedbackStyle(pressed),
      ]}
    >
      <Text
        variant="rowTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        style={styles.name}
      >
        {getLanguageName(language)}
      </Text>
      {!isLocked && <Icon name="chevronDown" size={16} color="secondaryText" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 4,
    borderRadius: CORNER_RADIUS,
  },
  name: { flexShrink: 1 },
});
