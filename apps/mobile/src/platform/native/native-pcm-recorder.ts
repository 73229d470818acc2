import { LIVE_SAMPLE_RATE_HZ } from '@earmark/contract/limits';
import { Platform } from 'react-native';
import {
  AudioManager,
  AudioRecorder,
  FileDirectory,
  FileFormat,
  FilePreset,
  RecordingNotificationManager,
} from 'react-native-audio-api';

import {
  AAC_FILE_STEM,
  PCM_BUFFER_MS,
  type PcmRecorder,
  type PcmRecorderOptions,
} from '../pcm-recorder';

const NOTIFICATION = {
  title: 'Earmark',
  contentText: 'Recording',
  showStopAction: true,
  usesChronometer: true,
  deepLinkUri: 'earmark://live',
};

/** The library reports failures as values. */
function assertSuccess(result: { status: 'success' } | { status: 'error'; message: string }): void {
  if (result.status === 'error') {
    throw new Error(`react-native-audio-api failed: ${result.message}`);
  }
}

function connectOutputs(
  recorder: AudioRecorder,
  options: PcmRecorderOptions,
  onBuffer: () => void,
) {
  assertSuccess(
    recorder.enableFileOutput({
      directory: FileDirectory.Document,
      subDirectory: options.outputDirectory,
      format: FileFormat.M4A,
      channelCount: 1,
      preset: { ...FilePreset.Medium, sampleRate: 44_100, bitRate: 64_000 },
    }),
  );
  // The library resamples the microphone, so every buffer has the requested rate.
  const format = {
    sampleRate: LIVE_SAMPLE_RATE_HZ,
    bufferLength: (LIVE_SAMPLE_RATE_HZ * PCM_BUFFER_MS) / 1000,
    channelCount: 1,
  };
  assertSuccess(
    recorder.onAudioReady(format, ({ buffer }) => {
      options.onSamples(buffer.getChannelData(0));
      onBuffer();
    }),
  );
  recorder.onError(({ message }) => {
    console.warn(`Live capture failed: ${message}`);
    options.onEnd('failed');
  });
}

async function activateAudioSession(): Promise<void> {
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    // Only a mixable session survives another app's audio, and resumes in the background.
    iosOptions: ['mixWithOthers', 'defaultToSpeaker', 'allowBluetoothHFP'],
    iosAllowHaptics: true,
  });
  // On Android an interruption is only the loss of audio focus, which does not affect capture.
  AudioManager.observeAudioInterruptions(Platform.OS === 'ios');
  await AudioManager.setAudioSessionActivity(true);
}

async function releaseAudioSession(): Promise<void> {
  AudioManager.observeAudioInterruptions(false);
  await AudioManager.setAudioSessionActivity(false).catch((error: unknown) =>
    console.warn('Deactivating the audio session failed', error),
  );
  // Leaves the session to expo-audio until `setAudioSessionOptions` is called again.
  AudioManager.disableSessionManagement();
}

export const nativePcmRecorder: PcmRecorder = {
  async startRecording(options) {
    const recorder = new AudioRecorder();
    let isPausedByUser = false;

    function reportStatus(): void {
      const inactiveStatus = isPausedByUser ? 'paused' : 'interrupted';
      options.onStatus(recorder.isPaused() ? inactiveStatus : 'recording');
    }

    /** The notification runs the foreground service that keeps the microphone open on Android. */
    async function showNotification(): Promise<void> {
      if (Platform.OS === 'android' && options.allowsBackground) {
        await RecordingNotificationManager.show({ ...NOTIFICATION, paused: isPausedByUser });
      }
    }

    function setPaused(isPaused: boolean): void {
      isPausedByUser = isPaused;
      if (isPaused) {
        recorder.pause();
      } else {
        recorder.resume();
      }
      reportStatus();
    }

    const subscriptions = [
      AudioManager.addSystemEventListener('interruption', ({ type }) => {
        if (type === 'ended') {
          setPaused(isPausedByUser);
        } else if (!isPausedByUser) {
          options.onStatus('interrupted');
        }
      }),
      RecordingNotificationManager.addEventListener('recordingNotificationPause', () =>
        setPaused(true),
      ),
      RecordingNotificationManager.addEventListener('recordingNotificationResume', () =>
        setPaused(false),
      ),
      RecordingNotificationManager.addEventListener('recordingNotificationStop', () =>
        options.onEnd('stopped'),
      ),
    ];

    async function stopRecording(): Promise<void> {
      // The result is an error if the notification has already stopped the recorder. It is not
      // needed, because the file is verified when it is saved.
      await recorder.stop();
      recorder.clearOnAudioReady();
      recorder.clearOnError();
      subscriptions.forEach((subscription) => subscription.remove());
      await RecordingNotificationManager.hide();
      await releaseAudioSession();
    }

    try {
      connectOutputs(recorder, options, reportStatus);
      await activateAudioSession();
      assertSuccess(await recorder.start({ fileNameOverride: AAC_FILE_STEM }));
      await showNotification();
    } catch (error) {
      await stopRecording();
      throw error;
    }

    return {
      async pause() {
        setPaused(true);
        await showNotification();
      },
      async resume() {
        setPaused(false);
        await showNotification();
      },
      stop: stopRecording,
    };
  },
};
