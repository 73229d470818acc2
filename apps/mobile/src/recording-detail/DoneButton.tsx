import { HeaderButton } from '@/components/HeaderButton';
import { navigateBack } from '@/components/navigate-back';

export function DoneButton() {
  return <HeaderButton icon="check" filled accessibilityLabel="Done" onPress={navigateBack} />;
}
