/** The package ships no type declarations; this covers the part in use. */
declare module 'sherpa-onnx-node' {
  interface Waveform {
    samples: Float32Array;
    sampleRate: number;
  }

  interface OfflineStream {
    acceptWaveform(waveform: Waveform): void;
  }

  interface OnlineStream {
    acceptWaveform(waveform: Waveform): void;
    inputFinished(): void;
  }

  interface OfflineRecognizerConfig {
    featConfig: { sampleRate: number; featureDim: number };
    modelConfig: { nemoCtc: { model: string }; tokens: string; numThreads: number };
    ctcFstDecoderConfig: { graph: string; maxActive: number };
  }

  interface OfflineRecognizer {
    createStream(): OfflineStream;
    /** `timestamps` holds the start of each token, in seconds. */
    decodeAsync(
      stream: OfflineStream,
    ): Promise<{ text: string; tokens: string[]; timestamps: number[] }>;
  }

  interface VadConfig {
    sileroVad: {
      model: string;
      threshold: number;
      minSilenceDuration: number;
      minSpeechDuration: number;
      maxSpeechDuration: number;
      windowSize: number;
    };
    sampleRate: number;
    numThreads: number;
  }

  interface Vad {
    acceptWaveform(samples: Float32Array): void;
    isDetected(): boolean;
    isEmpty(): boolean;
    front(): { start: number; samples: Float32Array };
    pop(): void;
    clear(): void;
    flush(): void;
    reset(): void;
  }

  interface SpeakerEmbeddingExtractor {
    createStream(): OnlineStream;
    compute(stream: OnlineStream, enableExternalBuffer?: boolean): Float32Array;
  }

  const sherpaOnnx: {
    OfflineRecognizer: { createAsync(config: OfflineRecognizerConfig): Promise<OfflineRecognizer> };
    Vad: new (config: VadConfig, bufferSizeInSeconds: number) => Vad;
    SpeakerEmbeddingExtractor: new (config: {
      model: string;
      numThreads: number;
    }) => SpeakerEmbeddingExtractor;
  };
  export default sherpaOnnx;
}
