import { createLiveActivity } from 'expo-widgets';

import { nativeLockScreenTimer } from './native-lock-screen-timer';

jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('expo-widgets', () => ({
  createLiveActivity: jest.fn(() => ({ start: jest.fn(), getInstances: jest.fn() })),
}));

const NOW_MS = 1_000_000;
const CONTENT = { title: 'Standup', statusLabel: 'Recording', durationMs: 65_000, isRunning: true };

const factory = jest.mocked(createLiveActivity).mock.results[0].value;

function addActivity() {
  const activity = { update: jest.fn(), end: jest.fn() };
  factory.getInstances.mockReturnValue([activity]);
  return activity;
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  factory.getInstances.mockReturnValue([]);
});

test('registers the layout as source text for the widget extension', () => {
  const [, layout] = jest.mocked(createLiveActivity).mock.calls[0];

  expect(layout).toEqual(expect.stringContaining('timerInterval'));
});

test('starts a timer that counts from the captured duration and expires', async () => {
  await nativeLockScreenTimer.showTimer(CONTENT);

  const [props, , staleDate] = factory.start.mock.lastCall;
  expect(props.timerRange.startMs).toBe(NOW_MS - 65_000);
  expect(staleDate).toEqual(new Date(NOW_MS + 120_000));
});

test('freezes the existing timer on a pause', async () => {
  const activity = addActivity();

  await nativeLockScreenTimer.showTimer({ ...CONTENT, isRunning: false });

  expect(activity.update.mock.lastCall[0]).toMatchObject({
    timerRange: null,
    durationLabel: '1:05',
  });
});

test('ends an activity that an earlier process started', async () => {
  const activity = addActivity();

  await nativeLockScreenTimer.hideTimer();

  expect(activity.end).toHaveBeenCalledWith('immediate');
});
