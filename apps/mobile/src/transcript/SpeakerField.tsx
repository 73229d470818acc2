import { StyleSheet, type TextInputProps, View } from 'react-native';

import { Pill } from '@/components/Pill';
import { PillRow } from '@/components/PillRow';
import { TextField } from '@/components/TextField';
import { SCREEN_MARGIN } from '@/theme/layout';

interface SpeakerFieldProps extends TextInputProps {
  value: string;
  onChangeText: (name: string) => void;
  /** The names that a tap fills in. */
  speakerLabels: string[];
  error?: string | null;
}

export function SpeakerField({ speakerLabels, ...fieldProps }: SpeakerFieldProps) {
  return (
    <View style={styles.field}>
      <TextField
        label="Speaker name"
        autoCapitalize="words"
        autoCorrect={false}
        selectTextOnFocus
        enterKeyHint="done"
        {...fieldProps}
      />
      <View style={styles.suggestions}>
        <PillRow role="radiogroup">
          {speakerLabels.map((label) => (
            <Pill
              key={label}
              role="radio"
              title={label}
              selected={label === fieldProps.value}
              onPress={() => fieldProps.onChangeText(label)}
            />
          ))}
        </PillRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  suggestions: { marginHorizontal: -SCREEN_MARGIN },
});
