import type { LanguagePair } from '@earmark/contract/capabilities';
import pLimit from 'p-limit';

import { createRpcProcess } from '../speech/rpc-process';
import type { TranslationProcessFunctions } from './translation-process';
import type { LoadedDirection } from './translator';

/**
 * Runs one direction in a process of its own. A WebAssembly heap never shrinks and holds only four
 * models, so ending the process is the only way to free a model's memory.
 */
export function startDirectionProcess(
  modelDirectory: string,
  { src, dst }: LanguagePair,
): LoadedDirection {
  const translationProcess = createRpcProcess<TranslationProcessFunctions>({
    entryUrl: new URL('./translation-process.ts', import.meta.url),
    processArguments: [modelDirectory, src, dst],
  });
  const runInOrder = pLimit(1);
  return {
    translateText: (text) => runInOrder(() => translationProcess.getClient().translateText(text)),
    unload: () => runInOrder(() => translationProcess.close()),
  };
}
