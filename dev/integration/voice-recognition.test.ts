import { MAX_VOICEPRINT_SAMPLE_SEC } from '@earmark/contract/limits';
import { SHOULD_SKIP_SHARED_DATA_TESTS } from '@earmark/server/test/shared-data';
import { startTestServer, type TestServer } from '@earmark/server/test/test-server';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import type { TranscriptSegment } from '@/transcript/segment-rows';
import { findEnrollableSample } from '@/transcript/speaker-samples';
import { renameSpeaker } from '@/transcript/transcript-edits';
import { addVoiceprint } from '@/voiceprints/voiceprint-library';

import { loadConversations, loadSpeakerClips, type SpeakerTurn } from '../../bench/speech/corpus';
import { SHARED_MODEL_DIRECTORY } from '../paths';
import { signIn } from '../server/sign-in';
import { createStandInLiveEngine } from '../server/stand-in-live-engine';
import { type HeadlessApp, startHeadlessApp } from './headless-app';

/** Returns a telephone call, and the longest usable clip of its first speaker from another call. */
function loadCallAndSample() {
  const [call] = loadConversations().filter(({ set }) => set === 'harper-valley');
  const { speakerLabel } = call.turns[0];
  const [sample] = loadSpeakerClips()
    .filter(({ speaker }) => speaker === speakerLabel)
    .filter(({ durationSeconds }) => durationSeconds <= MAX_VOICEPRINT_SAMPLE_SEC)
    .sort((left, right) => right.durationSeconds - left.durationSeconds);
  return {
    callPath: call.audioPath,
    sample,
    enrolledTurns: call.turns.filter((turn) => turn.speakerLabel === speakerLabel),
    otherTurns: call.turns.filter((turn) => turn.speakerLabel !== speakerLabel),
  };
}

function getOverlapMs(segments: TranscriptSegment[], turns: SpeakerTurn[]): number {
  return segments
    .flatMap(({ startMs, endMs }) =>
      turns.map((turn) => Math.min(endMs, turn.endMs) - Math.max(startMs, turn.startMs)),
    )
    .reduce((total, overlapMs) => total + Math.max(0, overlapMs), 0);
}

/** Returns the share of the transcribed time within `turns` that is labelled `name`. */
function getLabelledShare(segments: TranscriptSegment[], turns: SpeakerTurn[], name: string) {
  const labelledSegments = segments.filter(({ speakerLabel }) => speakerLabel === name);
  return getOverlapMs(labelledSegments, turns) / getOverlapMs(segments, turns);
}

describe.skipIf(SHOULD_SKIP_SHARED_DATA_TESTS)('with real voices and models', () => {
  let server: TestServer;
  let app: HeadlessApp;

  beforeAll(async () => {
    server = await startTestServer({
      modelDirectory: SHARED_MODEL_DIRECTORY,
      engines: { live: createStandInLiveEngine() },
    });
    return () => server.close();
  });

  beforeEach(async () => {
    app = await startHeadlessApp(server.url, (await signIn(server.url)).token);
    return app.close;
  });

  test('acceptance check 10: the segments of an enrolled speaker are labelled "Ana"', async () => {
    const { callPath, sample, enrolledTurns, otherTurns } = loadCallAndSample();
    const samplePath = await app.importFile(sample.audioPath);
    await addVoiceprint(app.library, app.aiEngine, {
      name: 'Ana',
      samplePath,
      sampleSec: sample.durationSeconds,
    });

    const segments = await app.waitForTranscript(await app.queueTranscription(callPath));

    expect(getLabelledShare(segments, enrolledTurns, 'Ana')).toBeGreaterThan(0.8);
    expect(getLabelledShare(segments, otherTurns, 'Ana')).toBeLessThan(0.2);
  });

  test('a voice remembered from one transcript is named in another call', async () => {
    const { callPath, sample, enrolledTurns } = loadCallAndSample();
    const recordingId = await app.queueTranscription(sample.audioPath);
    await app.waitForTranscript(recordingId);
    await renameSpeaker(app.library.database, recordingId, 'Speaker 1', 'Ana');
    const speakerSample = await findEnrollableSample(app.library.database, recordingId, 'Ana');
    await addVoiceprint(app.library, app.aiEngine, { ...speakerSample, name: 'Ana' });

    const segments = await app.waitForTranscript(await app.queueTranscription(callPath));

    expect(getLabelledShare(segments, enrolledTurns, 'Ana')).toBeGreaterThan(0.8);
  });
});
