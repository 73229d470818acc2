import { type ReactNode, type Ref, useImperativeHandle } from 'react';

export {
  ScrollView as BottomSheetScrollView,
  View as BottomSheetView,
  View as BottomSheetBackdrop,
} from 'react-native';

interface BottomSheetProps {
  ref: Ref<{ close: () => void }>;
  onClose: () => void;
  children: ReactNode;
}

/** Closes at once. The library's own mock never calls `onClose`, and the real sheet needs native layout. */
export default function BottomSheet({ ref, onClose, children }: BottomSheetProps) {
  useImperativeHandle(ref, () => ({ close: onClose, forceClose: onClose }));
  return children;
}
