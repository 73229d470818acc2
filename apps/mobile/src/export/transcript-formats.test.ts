import { execFileSync } from 'node:child_process';

import { formatSrt, formatTranscriptText, formatWebVtt } from './transcript-formats';

const CUES = [
  { startMs: 40, endMs: 2500, speakerLabel: 'Ana', text: 'Hello.', translatedText: '¡Hola! 👋' },
  { startMs: 3_599_990, endMs: 3_723_450, speakerLabel: '李', text: 'Bye.', translatedText: null },
];

/** Returns the cues as ffmpeg decodes them. Its output has centiseconds, and `\N` for a line break. */
function decodeWithFfmpeg(input: string) {
  const output = execFileSync('ffmpeg', '-v error -xerror -i - -f ass -'.split(' '), { input });
  const matches = output.toString().matchAll(/^Dialogue: 0,(.+?),(.+?),Default,,0,0,0,,(.*)$/gm);
  return Array.from(matches, ([, start, end, text]) => ({
    start,
    end,
    text: text.replaceAll('\u2060', ''),
  }));
}

test('text has a heading, times, speakers and translations', () => {
  const recording = { title: 'Standup', createdAt: new Date(2027, 0, 8, 9, 5), durationSec: 3724 };

  expect(formatTranscriptText(recording, CUES)).toBe(
    'Standup\n8 Jan 2027 at 09:05 · 1:02:04\n\n[0:00] Ana: Hello.\n¡Hola! 👋\n\n[59:59] 李: Bye.\n',
  );
});

test('SRT numbers its cues and has a decimal comma', () => {
  expect(formatSrt(CUES)).toBe(
    '1\n00:00:00,040 --> 00:00:02,500\nAna: Hello.\n¡Hola! 👋\n\n2\n00:59:59,990 --> 01:02:03,450\n李: Bye.\n\n',
  );
});

test('WebVTT gives an instantaneous cue a positive duration', () => {
  expect(formatWebVtt([{ ...CUES[1], startMs: 61_000, endMs: 61_000 }])).toBe(
    'WEBVTT\n\n00:01:01.000 --> 00:01:01.001\n李: Bye.\n\n',
  );
});

test('ffmpeg reads no style override in SRT text', () => {
  const cues = decodeWithFfmpeg(formatSrt([{ ...CUES[1], text: '{y:i} {\\b1}' }]));

  expect(cues).toMatchObject([{ text: '李: {y:i} {\\b1}' }]);
});

describe.each([
  ['SRT', formatSrt],
  ['WebVTT', formatWebVtt],
])('ffmpeg reads %s', (_, formatCues) => {
  test('with times, speakers and translations', () => {
    expect(decodeWithFfmpeg(formatCues(CUES))).toEqual([
      { start: '0:00:00.04', end: '0:00:02.50', text: 'Ana: Hello.\\N¡Hola! 👋' },
      { start: '0:59:59.99', end: '1:02:03.45', text: '李: Bye.' },
    ]);
  });

  test('with markup as text', () => {
    const cue = { ...CUES[1], speakerLabel: '<i>', text: 'R&D &lt; <b>1</b> <ana@example.com>' };

    expect(decodeWithFfmpeg(formatCues([cue]))).toMatchObject([{ text: `<i>: ${cue.text}` }]);
  });

  test('with blank lines and timing lines inside one cue', () => {
    const cue = { ...CUES[0], text: 'One\n\n2', translatedText: '00:00:05,000 --> 00:00:06,000' };

    expect(decodeWithFfmpeg(formatCues([cue]))).toMatchObject([
      { text: `Ana: One 2\\N${cue.translatedText}` },
    ]);
  });
});
