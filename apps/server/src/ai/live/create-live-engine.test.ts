import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { LIVE_BYTES_PER_MS, type LiveLine, type LiveRequest } from '@earmark/contract/live';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { CORPUS_DIRECTORY, SHARED_MODEL_DIRECTORY } from '../../../../../dev/paths';
import { SHOULD_SKIP_SHARED_DATA_TESTS } from '../../test/shared-data';
import { decodeAudioFile } from '../audio/decode-audio-file';
import { createLiveEngine } from './create-live-engine';
import type { LiveEngine } from './live-engine';

/** "Strong passwords don't have to be hard to remember." in 3.1 s. */
const CLIP_PATH = join(CORPUS_DIRECTORY, 'asr/common-voice/en_178693.opus');
const TIMEOUT_MS = 120_000;

describe.skipIf(SHOULD_SKIP_SHARED_DATA_TESTS)(
  'with the real models',
  { timeout: TIMEOUT_MS },
  () => {
    let engine: LiveEngine;
    let clipBytes: Buffer;

    beforeAll(async () => {
      engine = await createLiveEngine({ modelDirectory: SHARED_MODEL_DIRECTORY });
      clipBytes = await buffer(decodeAudioFile(CLIP_PATH));
    }, TIMEOUT_MS);
    afterAll(() => engine.close());

    async function sendAudio(request: LiveRequest, pcmBytes: Buffer) {
      const lines: LiveLine[] = [];
      const stream = engine.openStream(request, (line) => lines.push(line));
      onTestFinished(() => stream.close());
      await stream.writeInput({ type: 'audio', pcmBytes });
      return { stream, lines };
    }

    test('reports a partial before the sentence has ended', async () => {
      const { lines } = await sendAudio(
        { mode: 'note', src: 'en' },
        clipBytes.subarray(0, 1_800 * LIVE_BYTES_PER_MS),
      );

      await vi.waitUntil(() => lines.length > 0, TIMEOUT_MS);

      expect(lines).toMatchObject([
        { type: 'partial', text: expect.stringMatching(/^Strong password/) },
      ]);
    });

    test('turns English speech into a timed English line with its Spanish translation', async () => {
      const pcmBytes = Buffer.concat([Buffer.alloc(5_000 * LIVE_BYTES_PER_MS), clipBytes]);
      const { stream, lines } = await sendAudio(
        { mode: 'translate', src: 'en', dst: 'es' },
        pcmBytes,
      );

      await stream.writeInput({ type: 'stop' });

      expect(lines.filter((line) => line.type === 'final')).toMatchObject([
        {
          startMs: expect.closeTo(5_300, -3),
          endMs: expect.closeTo(7_800, -3),
          text: "Strong passwords don't have to be hard to remember.",
          translatedText: expect.stringMatching(/contraseñas .* recordar\.$/),
        },
      ]);
    });
  },
);
