import { CheckMark } from '@/components/CheckMark';
import { playHaptic } from '@/components/haptics';
import type { Recording } from '@/storage/schema/recordings';

import { ListRow } from './ListRow';
import { RecordingDescription } from './RecordingDescription';

interface SelectableRecordingRowProps {
  recording: Recording;
  isSelected: boolean;
  onToggleSelected: () => void;
}

export function SelectableRecordingRow({
  recording,
  isSelected,
  onToggleSelected,
}: SelectableRecordingRowProps) {
  function handlePress() {
    playHaptic('selection');
    onToggleSelected();
  }

  return (
    <ListRow role="checkbox" aria-checked={isSelected} onPress={handlePress}>
      <CheckMark checked={isSelected} />
      <RecordingDescription recording={recording} />
    </ListRow>
  );
}
