import { join } from 'node:path';

export interface SpokenLine {
  /** A voice of the Flite synthesiser. */
  voice: 'rms' | 'slt';
  /** Must not contain `'`, `:` or `\`, which are special in an ffmpeg filter graph. */
  text: string;
}

export const SPOKEN_FILES: { name: string; timestamp: string; lines: SpokenLine[] }[] = [
  {
    name: 'REC001.MP3',
    timestamp: '2026-03-09T09:30:00',
    lines: [
      {
        voice: 'slt',
        text: 'Good morning. Today we need to plan the launch of the new website. How is the payment page coming along?',
      },
      {
        voice: 'rms',
        text: 'The payment page is finished, but it still needs testing on older phones. I will send the test report by Friday.',
      },
      {
        voice: 'slt',
        text: 'Thank you. We decided to launch the website on the first of June, and the budget for advertising is twelve thousand dollars.',
      },
      {
        voice: 'rms',
        text: 'That works for me. I will call the design agency tomorrow and confirm the schedule with them.',
      },
    ],
  },
  {
    name: 'REC002.MP3',
    timestamp: '2026-03-10T14:05:00',
    lines: [
      {
        voice: 'rms',
        text: 'This class is about the water cycle. Heat from the sun turns water in the oceans into vapor, which rises into the air.',
      },
      {
        voice: 'rms',
        text: 'As the vapor cools it forms clouds, and the water returns to the ground as rain or snow.',
      },
      { voice: 'rms', text: 'For homework, please read chapter four before next Tuesday.' },
    ],
  },
];

export function getSpokenFilePath(name: string): string {
  return join(import.meta.dirname, 'audio', name);
}
