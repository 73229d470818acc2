const PROCESSOR_NAME = 'sample-forwarder';
const PROCESSOR_SOURCE = `
  registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
    samples = [];
    process([[channel = []]]) {
      this.samples.push(...channel);
      if (this.samples.length >= sampleRate / 10) {
        this.port.postMessage(Float32Array.from(this.samples.splice(0, sampleRate / 10)));
      }
      return true;
    }
  });`;

/** Calls `onSamples` with each 100 ms of mono audio, and returns the function that stops it. */
export async function openBrowserMicrophone(
  sampleRateHz: number,
  onSamples: (samples: Float32Array) => void,
): Promise<() => Promise<void>> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
  const context = new AudioContext({ sampleRate: sampleRateHz });
  await context.audioWorklet.addModule(
    `data:text/javascript,${encodeURIComponent(PROCESSOR_SOURCE)}`,
  );
  const processor = new AudioWorkletNode(context, PROCESSOR_NAME, {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
  });
  processor.port.onmessage = (event: MessageEvent<Float32Array>) => onSamples(event.data);
  context.createMediaStreamSource(stream).connect(processor);

  return async () => {
    processor.port.close();
    stream.getTracks().forEach((track) => track.stop());
    await context.close();
  };
}
