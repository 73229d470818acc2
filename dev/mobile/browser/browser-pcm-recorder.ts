import { LIVE_SAMPLE_RATE_HZ } from '@earmark/contract/limits';

import { PCM_BUFFER_MS, type PcmRecorder } from '@/platform/pcm-recorder';

const PROCESSOR_NAME = 'pcm-recorder';
/** Collects the browser's blocks of 128 samples into buffers of the phone's size. */
const PROCESSOR_SOURCE = `
  registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
    samples = [];
    process([[block = []]]) {
      this.samples.push(...block);
      if (this.samples.length >= ${(LIVE_SAMPLE_RATE_HZ * PCM_BUFFER_MS) / 1000}) {
        this.port.postMessage(Float32Array.from(this.samples.splice(0)));
      }
      return true;
    }
  });
`;

/** A browser has no AAC encoder, so its recordings are saved from the journal, as WAV. */
export const browserPcmRecorder: PcmRecorder = {
  async startRecording({ onSamples, onStatus }) {
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: { channelCount: 1, echoCancellation: false, noiseSuppression: false },
    });
    const context = new AudioContext({ sampleRate: LIVE_SAMPLE_RATE_HZ });
    await context.audioWorklet.addModule(
      `data:text/javascript,${encodeURIComponent(PROCESSOR_SOURCE)}`,
    );
    const processor = new AudioWorkletNode(context, PROCESSOR_NAME, { numberOfOutputs: 0 });
    processor.port.onmessage = (event: MessageEvent<Float32Array>) => onSamples(event.data);
    context.createMediaStreamSource(stream).connect(processor);

    return {
      async pause() {
        await context.suspend();
        onStatus('paused');
      },
      async resume() {
        await context.resume();
        onStatus('recording');
      },
      async stop() {
        stream.getTracks().forEach((track) => track.stop());
        await context.close();
        processor.port.close();
      },
    };
  },
};
