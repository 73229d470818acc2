import { getPriority } from 'node:os';

import { afterEach, beforeEach, expect, test } from 'vitest';

import { createRpcProcess, type RpcProcess } from './rpc-process';
import type { ChildFunctions } from './test/rpc-child';

let rpcProcess: RpcProcess<ChildFunctions>;

beforeEach(() => {
  rpcProcess = createRpcProcess({
    entryUrl: new URL('./test/rpc-child.ts', import.meta.url),
    niceIncrement: 1,
  });
});
afterEach(() => rpcProcess.close());

test('runs the child at a lower priority', async () => {
  expect(await rpcProcess.getClient().getPriority()).toBe(Math.min(getPriority() + 1, 19));
});

test('rejects the call in flight when the child dies, then starts another child', async () => {
  const firstPid = await rpcProcess.getClient().getPid();

  await expect(rpcProcess.getClient().killProcess()).rejects.toThrow('exited with SIGKILL');

  expect(await rpcProcess.getClient().getPid()).not.toBe(firstPid);
});

test('ends a busy child that loses its parent', async () => {
  await expect(rpcProcess.getClient().disconnectParent()).rejects.toThrow('exited with SIGKILL');
});

test('starts no child after it is closed', async () => {
  await rpcProcess.close();

  expect(() => rpcProcess.getClient()).toThrow('is closed');
});
