import type { LanguagePair } from '@earmark/contract/capabilities';
import type { LiveLine, LiveRequest } from '@earmark/contract/live';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { OpenLiveSession } from '@/api/live-session';
import type { CaptureOptions } from '@/platform/audio-capture';
import type { NetworkMonitor } from '@/platform/network-monitor';
import type { PcmRecorder } from '@/platform/pcm-recorder';
import type { Recorder } from '@/recording/recorder';
import type { Library } from '@/storage/library';
import type { Recording } from '@/storage/schema/recordings';
import { type NewSegment, saveTranscript } from '@/transcript/save-transcript';
import { transcribeIfAutomatic } from '@/transcript/transcribe-if-automatic';
import { listVocabularyTerms } from '@/vocabulary/vocabulary-rows';

import { startLiveCapture } from './live-capture';
import {
  createLiveTranscription,
  type LiveState,
  type LiveTranscription,
} from './live-transcription';

const INITIAL_STATE: LiveState = {
  request: { mode: 'note', src: 'en' },
  finals: [],
  partial: null,
  audioOnlyCause: null,
};

interface LiveDependencies {
  library: Library;
  recorder: Recorder;
  pcmRecorder: PcmRecorder;
  networkMonitor: NetworkMonitor;
  openLiveSession: OpenLiveSession;
  onSavedWithoutTranscript: () => void;
}

/** Adds live text to a capture. The recorder pauses, limits, stops, saves and recovers it. */
export interface LiveController {
  store: StoreApi<LiveState>;
  /** Rejects as `Recorder.startRecording` does. */
  startRecording(request: LiveRequest): Promise<void>;
  /** Changes the direction of the running translation. */
  setLanguagePair(pair: LanguagePair): void;
}

/** In a conversation each person speaks one language, so the language tells them apart. */
function convertLineToSegment(line: LiveLine, firstLanguage: string): NewSegment {
  const { startMs, endMs, text, translatedText } = line;
  const speakerLabel = line.language === firstLanguage ? 'Speaker 1' : 'Speaker 2';
  return { startMs, endMs, speakerLabel, text, translatedText };
}

export function createLiveController(dependencies: LiveDependencies): LiveController {
  const { library, recorder, pcmRecorder, networkMonitor, openLiveSession } = dependencies;
  const store = createStore<LiveState>(() => INITIAL_STATE);
  let transcription: LiveTranscription | undefined;

  async function startCapture(request: LiveRequest, options: CaptureOptions) {
    const audioOnlyCause = networkMonitor.isOnline() ? null : 'offline';
    store.setState({ ...INITIAL_STATE, request, audioOnlyCause });
    const vocabularyTerms = await listVocabularyTerms(library.database);
    transcription = createLiveTranscription({ store, openLiveSession, vocabularyTerms });
    return startLiveCapture(
      {
        pcmRecorder,
        fileStore: library.fileStore,
        onAudio: transcription.sendAudio,
        onAudioEnd: transcription.finishSession,
      },
      options,
    );
  }

  async function saveLiveTranscript({ id, language }: Recording): Promise<void> {
    await transcription?.waitForLastFinal();
    const { finals, audioOnlyCause } = store.getState();
    if (audioOnlyCause === null && finals.length > 0) {
      const segments = finals.map((line) => convertLineToSegment(line, language));
      await saveTranscript(library.database, id, { language, segments });
    } else {
      dependencies.onSavedWithoutTranscript();
      await transcribeIfAutomatic(library, id);
    }
  }

  return {
    store,
    startRecording: (request) =>
      recorder.startRecording({
        source: request.mode === 'note' ? 'voiceNote' : 'translation',
        language: request.src,
        capture: { startCapture: (options) => startCapture(request, options) },
        onSaved: saveLiveTranscript,
      }),
    setLanguagePair: (pair) => transcription?.setLanguagePair(pair),
  };
}
