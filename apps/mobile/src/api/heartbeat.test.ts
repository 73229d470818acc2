import { startHeartbeat } from './heartbeat';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('times out within 10 s of the last reply', () => {
  const onTimeout = jest.fn();
  const heartbeat = startHeartbeat({ sendPing: jest.fn(), onTimeout });
  jest.advanceTimersByTime(1);
  heartbeat.recordReply();

  jest.advanceTimersByTime(10_000);

  expect(onTimeout).toHaveBeenCalled();
});

test('tolerates a peer that takes 5 s to answer each ping', () => {
  const onTimeout = jest.fn();
  const heartbeat = startHeartbeat({
    sendPing: () => setTimeout(() => heartbeat.recordReply(), 5_000),
    onTimeout,
  });

  jest.advanceTimersByTime(60_000);

  expect(onTimeout).not.toHaveBeenCalled();
});
