import { HeaderButton } from './HeaderButton';
import { LargeTitleFrame, type LargeTitleFrameProps } from './LargeTitleFrame';
import { navigateBack } from './navigate-back';

/** The frame of a screen that is pushed onto the stack. */
export function Screen({
  onBack = navigateBack,
  ...frameProps
}: LargeTitleFrameProps & { onBack?: () => void }) {
  return (
    <LargeTitleFrame
      leading={<HeaderButton icon="back" color="text" accessibilityLabel="Back" onPress={onBack} />}
      {...frameProps}
    />
  );
}
