import { AudioModule, AudioQuality, IOSOutputFormat, type RecordingOptions } from 'expo-audio';
import { Platform } from 'react-native';

import type { AudioCapture } from '../audio-capture';
import { startNativeSession } from './native-capture-session';

/** Android reads `maxFileSize` as a 32-bit integer. */
const MAX_INT32 = 2 ** 31 - 1;

function buildRecordingOptions(maxSizeBytes: number): RecordingOptions {
  return {
    directory: 'document',
    // iOS chooses the ADTS container by this extension.
    extension: '.aac',
    sampleRate: 44_100,
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
    ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
    android: {
      outputFormat: 'aac_adts',
      audioEncoder: 'aac',
      maxFileSize: Math.min(maxSizeBytes, MAX_INT32),
    },
    web: {},
  };
}

/** expo-audio writes to a directory directly inside the document directory. */
function getDocumentPath(fileUri: string): string {
  return fileUri.split('/').slice(-2).join('/');
}

export const nativeAudioCapture: AudioCapture = {
  async startCapture(options) {
    const recordingOptions = buildRecordingOptions(options.maxSizeBytes);
    // Unlike `prepareToRecordAsync`, the constructor does not flatten the platform's options.
    const recorder = new AudioModule.AudioRecorder({
      ...recordingOptions,
      ...(Platform.OS === 'ios' ? recordingOptions.ios : recordingOptions.android),
    });
    try {
      await recorder.prepareToRecordAsync(recordingOptions);
      if (!recorder.uri) {
        throw new Error('AudioRecorder.uri is empty after prepareToRecordAsync');
      }
      await options.registerOutput(getDocumentPath(recorder.uri));
      return startNativeSession(recorder, recorder.uri, options);
    } catch (error) {
      recorder.release();
      throw error;
    }
  },
};
