import { hash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { beforeAll, beforeEach, expect, test, vi } from 'vitest';

import { getListeningPort } from '../../../../../dev/server/listening-port';
import type { ModelPackage } from './catalog';
import { installModels } from './install-models';

const MODEL_CONTENT = 'weights';
/** Holds release/model.onnx, with `MODEL_CONTENT`, and release/README.md. */
const ARCHIVE = await readFile(new URL('./test/release.tar.bz2', import.meta.url));
const BODIES_BY_PATH: Record<string, string | Buffer> = {
  '/valid/model.onnx': MODEL_CONTENT,
  '/corrupt/model.onnx': 'other weights',
  '/release.tar.bz2': ARCHIVE,
  '/truncated.tar.bz2': ARCHIVE.subarray(0, 100),
  '/portal.tar.bz2': '<html>Sign in to this network</html>',
};

const progress = { start: vi.fn(), advance: vi.fn(), stop: vi.fn() };
let serverUrl: string;
let modelDirectory: string;

beforeAll(async () => {
  const server = createServer((request, response) => {
    if (request.url === '/interrupted/model.onnx') {
      response.writeHead(200, { 'content-length': 100 }).write('wei', () => response.destroy());
      return;
    }
    const body = BODIES_BY_PATH[String(request.url)];
    response.statusCode = body ? 200 : 404;
    response.end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  serverUrl = `http://127.0.0.1:${getListeningPort(server)}`;
  return () => void server.close();
});

beforeEach(async () => {
  vi.clearAllMocks();
  modelDirectory = await mkdtemp(join(tmpdir(), 'earmark-models-'));
  return () => rm(modelDirectory, { recursive: true });
});

function installFrom(path: string, sha256 = hash('sha256', MODEL_CONTENT)): Promise<void> {
  const url = serverUrl + path;
  const modelPackage: ModelPackage = {
    name: 'example',
    isRequired: true,
    languages: [],
    source: path.endsWith('.tar.bz2') ? { archiveUrl: url } : { baseUrl: url },
    files: [{ name: 'model.onnx', sha256 }],
  };
  return installModels(modelDirectory, [modelPackage], progress);
}

function getModelPath(): string {
  return join(modelDirectory, 'example', 'model.onnx');
}

test.each(['/valid', '/release.tar.bz2'])(
  'installs only the listed files from %s',
  async (path) => {
    await installFrom(path);

    expect(await readdir(modelDirectory, { recursive: true })).toEqual([
      'example',
      join('example', 'model.onnx'),
    ]);
    expect(await readFile(getModelPath(), 'utf8')).toBe(MODEL_CONTENT);
  },
);

test('reports the progress of a download', async () => {
  await installFrom('/valid');

  expect(progress.start).toHaveBeenCalledWith(
    `${serverUrl}/valid/model.onnx`,
    MODEL_CONTENT.length,
  );
  expect(progress.advance).toHaveBeenCalledWith(MODEL_CONTENT.length);
});

test('does not download a package that is installed', async () => {
  await installFrom('/valid');

  await installFrom('/valid');

  expect(progress.start).toHaveBeenCalledOnce();
});

test('replaces a corrupt file', async () => {
  await installFrom('/valid');
  await writeFile(getModelPath(), 'wei');

  await installFrom('/valid');

  expect(await readFile(getModelPath(), 'utf8')).toBe(MODEL_CONTENT);
});

test.each([
  ['/missing', 'HTTP status 404'],
  ['/interrupted', 'Cannot download'],
  ['/corrupt', 'checksum'],
  ['/truncated.tar.bz2', 'Cannot extract'],
  ['/portal.tar.bz2', 'Cannot extract'],
])('names the cause and leaves no file when %s fails', async (path, expectedMessage) => {
  await expect(installFrom(path)).rejects.toThrow(expectedMessage);

  expect(await readdir(modelDirectory)).toEqual([]);
});

test('checks the files that it extracts from an archive', async () => {
  const otherSha256 = hash('sha256', 'other weights');

  await expect(installFrom('/release.tar.bz2', otherSha256)).rejects.toThrow('checksum');
});
