/** Entry point of the child process that runs live streams for `createLiveEngine`. */
import type { LiveLine, LiveRequest } from '@earmark/contract/live';

import { serveParentProcess } from '../speech/rpc-process';
import type { LiveInput, LiveStream } from './live-engine';
import { loadLiveModels } from './live-models';
import { createLiveStream } from './live-stream';

export type LiveProcessFunctions = typeof processFunctions;

export interface LiveParentFunctions {
  reportLine: (streamId: string, line: LiveLine) => void;
}

const [modelDirectory = '', coreCount] = process.argv.slice(2);
const modelsPromise = loadLiveModels(modelDirectory, Number(coreCount));
const streamPromises = new Map<string, Promise<LiveStream>>();

const processFunctions = {
  async waitUntilReady() {
    await modelsPromise;
  },
  openStream(streamId: string, request: LiveRequest) {
    const reportLine = (line: LiveLine): void => void parent.reportLine.asEvent(streamId, line);
    streamPromises.set(
      streamId,
      modelsPromise.then((models) => createLiveStream(models, request, reportLine)),
    );
  },
  async writeInput(streamId: string, input: LiveInput) {
    const stream = await streamPromises.get(streamId);
    await stream?.writeInput(input);
  },
  async closeStream(streamId: string) {
    const stream = await streamPromises.get(streamId);
    streamPromises.delete(streamId);
    stream?.close();
  },
};

const parent = serveParentProcess<LiveParentFunctions>(processFunctions);
