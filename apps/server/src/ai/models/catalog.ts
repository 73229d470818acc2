import translationDirections from './translation-directions.json';

const SHERPA_RELEASES_URL = 'https://github.com/k2-fsa/sherpa-onnx/releases/download';
const SILERO_DATA_URL =
  'https://raw.githubusercontent.com/snakers4/silero-vad/be95df9152c0d7618fa1edfeb296fc3dae32376f/src/silero_vad/data';
const BERGAMOT_MODELS_URL = 'https://storage.googleapis.com/bergamot-models-sandbox/0.3.3';

export const RECOGNITION_MODEL_FILE_NAME = 'model.int8.onnx';
export const RECOGNITION_TOKENS_FILE_NAME = 'tokens.txt';
export const VOICE_ACTIVITY_FILE_NAME = 'silero_vad.onnx';
export const SPEAKER_FILE_NAME = 'nemo_en_titanet_small.onnx';

/** A tar.bz2 archive that holds the package's files in one top-level directory. */
export interface ArchiveSource {
  archiveUrl: string;
  sha256?: string;
}

/** One subdirectory of `MODEL_DIRECTORY`. Either its archive or each of its files has a `sha256`. */
export interface ModelPackage {
  name: string;
  isRequired: boolean;
  /** The languages that the package recognizes, or translates to or from English. */
  languages: string[];
  source: ArchiveSource | { baseUrl: string };
  files: { name: string; sha256?: string }[];
}

export const VOICE_ACTIVITY_PACKAGE: ModelPackage = {
  name: 'silero-vad',
  isRequired: true,
  languages: [],
  source: { baseUrl: SILERO_DATA_URL },
  files: [
    {
      name: VOICE_ACTIVITY_FILE_NAME,
      sha256: '1a153a22f4509e292a94e67d6f9b85e8deb25b4988682b7e174c65279d8788e3',
    },
  ],
};

export const SPEAKER_PACKAGE: ModelPackage = {
  name: 'titanet-small',
  isRequired: true,
  languages: [],
  // The publisher's release tag is misspelled.
  source: { baseUrl: `${SHERPA_RELEASES_URL}/speaker-recongition-models` },
  files: [
    {
      name: SPEAKER_FILE_NAME,
      sha256: 'ad4a1802485d8b34c722d2a9d04249662f2ece5d28a7a039063ca22f515a789e',
    },
  ],
};

export const RECOGNITION_PACKAGES: ModelPackage[] = [
  {
    name: 'parakeet-110m-en',
    isRequired: true,
    languages: ['en'],
    source: {
      archiveUrl: `${SHERPA_RELEASES_URL}/asr-models/sherpa-onnx-nemo-parakeet_tdt_ctc_110m-en-36000-int8.tar.bz2`,
    },
    files: [
      {
        name: RECOGNITION_MODEL_FILE_NAME,
        sha256: '9177a9146cf32ee0cc8152276ef95116f312018d316be37ccf57f7efea81fc1a',
      },
      {
        name: RECOGNITION_TOKENS_FILE_NAME,
        sha256: '450e56bd2f036fe5b6aa821865838cc5aa9d8b0106134ce9a9ba0664abe6cd10',
      },
    ],
  },
  {
    name: 'fastconformer-multilingual',
    isRequired: false,
    languages: ['de', 'es', 'fr'],
    source: {
      archiveUrl: `${SHERPA_RELEASES_URL}/asr-models/sherpa-onnx-nemo-fast-conformer-ctc-en-de-es-fr-14288-int8.tar.bz2`,
      sha256: 'ea7434ecff117272a70b8a60b70cfc2f04b9b07553aa0ecb91065b69c7b91ec5',
    },
    files: [{ name: RECOGNITION_MODEL_FILE_NAME }, { name: RECOGNITION_TOKENS_FILE_NAME }],
  },
];

export const TRANSLATION_PACKAGES = translationDirections.map((direction) => ({
  name: `bergamot-${direction.src}-${direction.dst}`,
  isRequired: direction.src === 'en' && direction.dst === 'es',
  languages: [direction.src, direction.dst].filter((language) => language !== 'en'),
  source: { baseUrl: `${BERGAMOT_MODELS_URL}/${direction.src}${direction.dst}` },
  files: [direction.model, direction.shortlist, direction.vocabulary],
  direction,
}));

export const MODEL_PACKAGES: ModelPackage[] = [
  VOICE_ACTIVITY_PACKAGE,
  SPEAKER_PACKAGE,
  ...RECOGNITION_PACKAGES,
  ...TRANSLATION_PACKAGES,
];
