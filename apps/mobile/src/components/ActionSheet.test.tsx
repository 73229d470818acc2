import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { showActionSheet } from './action-sheet-store';
import { ActionSheetHost } from './ActionSheetHost';

const mockStartClosing = jest.fn();

jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ bottom: 0 }) }));
// A test ends the closing animation by firing the sheet's `close` event.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  BottomSheetScrollView: 'BottomSheetScrollView',
  default: function BottomSheet({ ref, children }) {
    jest.requireActual('react').useImperativeHandle(ref, () => ({ close: mockStartClosing }));
    return children;
  },
}));

function openSheet(onPress: () => void) {
  mockStartClosing.mockClear();
  render(<ActionSheetHost />);
  act(() => showActionSheet({ actions: [{ title: 'Move', onPress }] }));
  return screen.getByRole('button', { name: 'Move' });
}

test('runs the action only after the sheet has closed', () => {
  const onPress = jest.fn();
  const row = openSheet(onPress);

  fireEvent.press(row);
  expect(onPress).not.toHaveBeenCalled();

  fireEvent(row, 'close');
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('lets an action open another sheet', () => {
  const row = openSheet(() => showActionSheet({ title: 'Folders', actions: [] }));

  fireEvent.press(row);
  fireEvent(row, 'close');

  expect(screen.getByText('Folders')).toBeOnTheScreen();
});

test("closes without an action on the system's back event", () => {
  const onPress = jest.fn();
  const row = openSheet(onPress);

  fireEvent(row, Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose');
  fireEvent(row, 'close');

  expect(mockStartClosing).toHaveBeenCalled();
  expect(onPress).not.toHaveBeenCalled();
});
