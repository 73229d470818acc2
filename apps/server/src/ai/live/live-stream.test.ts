import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { convertSampleCountToMs } from '../audio/pcm';
import { VOICE_FRAME_MS } from '../speech/voice-detector';
import { joinWords } from '../speech/word';
import { SENTENCE_END_PAUSE_MS } from './sentence-boundaries';
import { MAX_UTTERANCE_MS, UTTERANCE_END_PAUSE_MS } from './speech-buffer';
import { createScriptedStream, WORD_MS } from './test/scripted-speech';

const ENGLISH_TO_SPANISH = { mode: 'translate', src: 'en', dst: 'es' } as const;
const SHORT_PAUSE_MS = 480;

function repeatWord(word: string, count: number): string {
  return Array(count).fill(word).join(' ');
}

describe('partials', () => {
  test('grow word by word, without the false full stop', async () => {
    const { sendSpeech, listTexts } = createScriptedStream();

    await sendSpeech('We meet today');

    expect(listTexts('partial')).toEqual(['We', 'We meet', 'We meet today']);
  });

  test('keep the start of a sentence that is longer than the recognised window', async () => {
    const { sendSpeech, listTexts, models } = createScriptedStream();
    const text = `Start ${repeatWord('again and', 12)} end`;

    await sendSpeech(text);

    expect(listTexts('partial').at(-1)).toBe(text);
    expect(convertSampleCountToMs(models.recognizeWords.mock.lastCall[1].length)).toBeLessThan(
      4_000,
    );
  });

  test('are skipped while no core is idle, unlike the final', async () => {
    const { sendSpeech, sendSilence, listTexts, models } = createScriptedStream();
    models.hasIdleCore.mockReturnValue(false);

    await sendSpeech('We meet today.');
    await sendSilence(SHORT_PAUSE_MS);

    expect(listTexts('final')).toEqual(['We meet today.']);
    expect(models.recognizeWords).toHaveBeenCalledOnce();
  });

  test('are withdrawn when the sound turns out to be noise', async () => {
    const { sendSpeech, sendSilence, listTexts, models } = createScriptedStream();
    await sendSpeech('Huh');

    models.recognizeWords.mockResolvedValue([]);
    await sendSilence(UTTERANCE_END_PAUSE_MS);

    expect(listTexts('partial')).toEqual(['Huh', '']);
  });
});

describe('finals', () => {
  test('are timed from the first sample of the stream', async () => {
    const { sendSpeech, sendSilence, listLines } = createScriptedStream();

    await sendSilence(3_200);
    await sendSpeech('We meet today.');
    await sendSilence(SHORT_PAUSE_MS);

    expect(listLines('final')).toMatchObject([
      { startMs: expect.closeTo(3_200, -2), endMs: 3_200 + 3 * WORD_MS },
    ]);
  });

  test('wait through a hesitation after a word that cannot end a sentence', async () => {
    const { sendSpeech, sendSilence, listTexts } = createScriptedStream();

    await sendSpeech('We meet in the');
    await sendSilence(SHORT_PAUSE_MS);
    await sendSpeech('library.');
    await sendSilence(SHORT_PAUSE_MS);

    expect(listTexts('final')).toEqual(['We meet in the library.']);
  });

  test('end an unfinished sentence after a long pause', async () => {
    const { sendSpeech, sendSilence, listTexts } = createScriptedStream();

    await sendSpeech('We meet in the');
    await sendSilence(UTTERANCE_END_PAUSE_MS + 100);

    expect(listTexts('final')).toEqual(['We meet in the.']);
  });

  test('arrive while the speaker continues without a pause', async () => {
    const { sendSpeech, listTexts } = createScriptedStream();

    await sendSpeech('We meet today. Please bring all your notes');

    expect(listTexts('final')).toEqual(['We meet today.']);
    expect(listTexts('partial').at(-1)).toBe('Please bring all your notes');
  });

  test('break an endless sentence at a comma', async () => {
    const { sendSpeech, listTexts } = createScriptedStream();
    const clause = `So ${repeatWord('on', Math.round((0.7 * MAX_UTTERANCE_MS) / WORD_MS))} there,`;

    await sendSpeech(`${clause} ${repeatWord('more', 20)}`);

    expect(listTexts('final')).toEqual([clause]);
  });

  test('recognise only the end of a long sentence once it is over', async () => {
    const { sendSpeech, sendSilence, listTexts, models } = createScriptedStream();
    const text = `Start ${repeatWord('again and', 18)} end.`;

    await sendSpeech(text);
    await sendSilence(SHORT_PAUSE_MS);

    expect(listTexts('final')).toEqual([text]);
    expect(convertSampleCountToMs(models.recognizeWords.mock.lastCall[1].length)).toBeLessThan(
      6_000,
    );
  });

  test('recognise a long question from its first word', async () => {
    const { sendSpeech, sendSilence, listTexts } = createScriptedStream();
    const text = `Why ${repeatWord('again and', 12)} again`;

    await sendSpeech(text);
    await sendSilence(SHORT_PAUSE_MS);

    expect(listTexts('final')).toEqual([`${text}?`]);
  });

  test('need no recognition after the first frame of the pause', async () => {
    const { sendSpeech, sendSilence, listTexts, models } = createScriptedStream();
    await sendSpeech('We meet today.');
    await sendSilence(VOICE_FRAME_MS);

    models.recognizeWords.mockClear();
    await sendSilence(SHORT_PAUSE_MS);

    expect(listTexts('final')).toEqual(['We meet today.']);
    expect(models.recognizeWords).not.toHaveBeenCalled();
  });

  test('do not end at a pause between two words', async () => {
    const { sendSpeech, sendSilence, sendStop, listTexts } = createScriptedStream();

    await sendSpeech('We all meet here');
    await sendSilence(SENTENCE_END_PAUSE_MS - VOICE_FRAME_MS);
    await sendSpeech('today.');
    await sendStop();

    expect(listTexts('final')).toEqual(['We all meet here today.']);
  });

  test('are recognised with the previous sentence as context, however long ago it was', async () => {
    const { sendSpeech, sendSilence, sendStop, models } = createScriptedStream();
    await sendSpeech('Is that correct?');
    await sendSilence(10_000);

    await sendSpeech('Yes.');
    await sendStop();

    expect(joinWords(models.recognizeWords.mock.settledResults.at(-1).value)).toBe(
      'Is that correct? Yes.',
    );
  });

  test('include the last words when the stream stops in mid-speech', async () => {
    const { sendSpeech, sendStop, listTexts } = createScriptedStream();

    await sendSpeech('We meet today');
    await sendStop();

    expect(listTexts('final')).toEqual(['We meet today.']);
  });

  test('spell a vocabulary term as the user does', async () => {
    const { stream, sendSpeech, sendStop, listTexts } = createScriptedStream();

    await stream.writeInput({ type: 'setVocabulary', vocabularyTerms: ['Kubernetes'] });
    await sendSpeech('We deploy on Kubernetis.');
    await sendStop();

    expect(listTexts('final')).toEqual(['We deploy on Kubernetes.']);
  });

  test('hold every word once and in order, for any pauses, block size and load', async () => {
    const phrase = fc.record({
      wordCount: fc.integer({ min: 1, max: 70 }),
      mark: fc.constantFrom('', ',', '.', '?'),
      pauseMs: fc.integer({ min: 0, max: 2_000 }),
    });
    const property = fc.asyncProperty(
      fc.array(phrase, { minLength: 1, maxLength: 4 }),
      fc.integer({ min: 1, max: 250 }),
      fc.boolean(),
      async (phrases, frameCount, hasIdleCore) => {
        const script = createScriptedStream();
        script.models.hasIdleCore.mockReturnValue(hasIdleCore);
        const texts = phrases.map(({ wordCount, mark }, phraseIndex) =>
          Array.from({ length: wordCount }, (_, index) => `W${phraseIndex}x${index}`)
            .join(' ')
            .concat(mark),
        );
        const blocks = phrases.flatMap(({ pauseMs }, index) => [
          script.encodeWords(texts[index]),
          script.encodeSilence(pauseMs),
        ]);

        await script.sendAudio(Buffer.concat(blocks), frameCount);
        await script.sendStop();

        expect(script.listTexts('final').join(' ').match(/\w+/g)).toEqual(
          texts.join(' ').match(/\w+/g),
        );
      },
    );
    await fc.assert(property, { seed: 6, numRuns: 12 });
  });
});

describe('translation', () => {
  test('translates each sentence whole', async () => {
    const { sendSpeech, sendStop, listLines } = createScriptedStream(ENGLISH_TO_SPANISH);

    await sendSpeech('Is Dr. Lee here? We meet today.');
    await sendStop();

    expect(listLines('final').map((line) => line.translatedText)).toEqual([
      'es: Is Dr. Lee here?',
      'es: We meet today.',
    ]);
  });

  test('finishes the speech before a change of direction in the previous direction', async () => {
    const { stream, sendSpeech, sendStop, listLines } = createScriptedStream(ENGLISH_TO_SPANISH);

    await sendSpeech('Good morning');
    void stream.writeInput({ type: 'setLanguagePair', src: 'es', dst: 'en' });
    await sendSpeech('Muchas gracias');
    await sendStop();

    expect(listLines('final')).toMatchObject([
      { language: 'en', translatedText: 'es: Good morning.' },
      { language: 'es', translatedText: 'en: Muchas gracias.' },
    ]);
  });

  test('fails the stream rather than dropping a final', async () => {
    const { sendSpeech, sendStop, models } = createScriptedStream(ENGLISH_TO_SPANISH);
    await sendSpeech('Good morning');

    models.translateText.mockRejectedValue(new Error('The process exited'));

    await expect(sendStop()).rejects.toThrow('Live transcription failed');
  });
});

test('recognises nothing during ten minutes of silence', async () => {
  const { sendAudio, encodeSilence, sendStop, models } = createScriptedStream();

  await sendAudio(encodeSilence(600_000), 250);
  await sendStop();

  expect(models.recognizeWords).not.toHaveBeenCalled();
});

test('fails rather than buffering without limit when recognition stalls', async () => {
  const { sendAudio, encodeWords, models } = createScriptedStream();
  models.recognizeWords.mockReturnValue(new Promise(() => undefined));

  const sending = sendAudio(encodeWords(repeatWord('more', 500)), 250);

  await expect(sending).rejects.toThrow('behind the audio');
});
