import { HeaderButton } from './HeaderButton';
import { navigateBack } from './navigate-back';

export function CloseButton() {
  return (
    <HeaderButton icon="close" color="text" accessibilityLabel="Close" onPress={navigateBack} />
  );
}
