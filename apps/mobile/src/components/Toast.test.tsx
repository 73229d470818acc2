import { act, render, screen } from '@testing-library/react-native';

import { showToast } from './toast-store';
import { ToastHost } from './ToastHost';

jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ bottom: 0 }) }));
jest.useFakeTimers();

test('hides a toast after its timeout', () => {
  render(<ToastHost />);
  act(() => showToast('Saved'));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByText('Saved')).toBeNull();
});

test('restarts the timeout for a toast that replaces another', () => {
  render(<ToastHost />);
  act(() => showToast('Saved'));
  act(() => jest.advanceTimersByTime(3000));

  act(() => showToast('Moved'));
  act(() => jest.advanceTimersByTime(3000));

  expect(screen.getByText('Moved')).toBeOnTheScreen();
});
