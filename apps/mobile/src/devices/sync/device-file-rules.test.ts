import { findDistinctiveTimestamps, getRecordingDate, selectAudioFiles } from './device-file-rules';

const NOW = new Date('2026-05-01T12:00:00Z');

function createFile(overrides: object) {
  return { name: 'REC001.WAV', sizeBytes: 100, timestamp: null, ...overrides };
}

describe('selectAudioFiles', () => {
  test.each(['A.WAV', 'a.Mp3', './VOICE/a.b.m4a'])('keeps %s', (name) => {
    expect(selectAudioFiles([createFile({ name })])).toHaveLength(1);
  });

  test.each(['._A.WAV', '.Trashes/501/A.WAV', '$RECYCLE.BIN\\A.WAV', 'INDEX.DAT', 'WAV'])(
    'omits %s',
    (name) => {
      expect(selectAudioFiles([createFile({ name })])).toEqual([]);
    },
  );

  test('omits an empty file', () => {
    expect(selectAudioFiles([createFile({ sizeBytes: 0 })])).toEqual([]);
  });

  test('keeps one of two entries with the same name', () => {
    expect(selectAudioFiles([createFile({}), createFile({})])).toHaveLength(1);
  });
});

describe('getRecordingDate', () => {
  test("reads a timestamp without an offset in the phone's time zone", () => {
    const file = createFile({ timestamp: '2026-03-09T09:30:00' });

    expect(getRecordingDate(file, NOW)).toEqual(new Date(2026, 2, 9, 9, 30));
  });

  test('applies the offset of a timestamp', () => {
    const file = createFile({ timestamp: '2026-03-09T09:30:00+09:00' });

    expect(getRecordingDate(file, NOW)).toEqual(new Date('2026-03-09T00:30:00Z'));
  });

  test.each([null, '1980-01-01T00:00:00', '2000-01-03T10:00:00', '2090-01-01T00:00:00'])(
    'uses the current time for %s',
    (timestamp) => {
      expect(getRecordingDate(createFile({ timestamp }), NOW)).toEqual(NOW);
    },
  );
});

describe('findDistinctiveTimestamps', () => {
  const DISTINCT_TIMESTAMP = '2026-03-09T09:30:00';

  test.each([
    ['a missing timestamp', [null]],
    ['a timestamp that two files share', ['2024-06-06T06:00:00', '2024-06-06T06:00:00']],
    ['1 January', ['2020-01-01T00:00:04']],
  ])('excludes %s', (_description, timestamps) => {
    const files = [DISTINCT_TIMESTAMP, ...timestamps].map((timestamp) => createFile({ timestamp }));

    expect([...findDistinctiveTimestamps(files)]).toEqual([DISTINCT_TIMESTAMP]);
  });

  test('excludes the timestamp of the only file', () => {
    expect(findDistinctiveTimestamps([createFile({ timestamp: DISTINCT_TIMESTAMP })]).size).toBe(0);
  });
});
