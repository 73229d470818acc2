import { act, renderHook } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { useForegroundStore } from './use-foreground-store';

function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => listeners.forEach(([, listener]) => listener(appState)));
}

function renderPosition() {
  const store = createStore(() => ({ positionMs: 0 }));
  const { result } = renderHook(() => useForegroundStore(store, (state) => state.positionMs));
  return { result, setPosition: (positionMs: number) => act(() => store.setState({ positionMs })) };
}

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
  AppState.currentState = 'active';
});

test('renders a change in the foreground', () => {
  const { result, setPosition } = renderPosition();

  setPosition(100);

  expect(result.current).toBe(100);
});

test('renders no change in the background', () => {
  const { result, setPosition } = renderPosition();
  setAppState('background');

  setPosition(100);

  expect(result.current).toBe(0);
});

test('renders the latest state on the return to the foreground', () => {
  const { result, setPosition } = renderPosition();
  setAppState('background');
  setPosition(100);

  setAppState('active');

  expect(result.current).toBe(100);
});
