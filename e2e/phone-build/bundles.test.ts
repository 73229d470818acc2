import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { runExpo } from './run-expo';

const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';
const outputDirectory = mkdtempSync(join(tmpdir(), 'earmark-export-'));

function readJson(path: string) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function getBundlePath(platform: string): string {
  return join(
    outputDirectory,
    readJson(join(outputDirectory, 'metadata.json')).fileMetadata[platform].bundle,
  );
}

function listProjectSources(platform: string): string[] {
  return readJson(`${getBundlePath(platform)}.map`).sources.filter(
    (path: string) => !path.includes('node_modules'),
  );
}

beforeAll(async () => {
  await runExpo([
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
});
afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('is Hermes bytecode', () => {
    expect(readFileSync(getBundlePath(platform)).toString('hex', 0, 8)).toBe(HERMES_BYTECODE_MAGIC);
  });

  test('holds the routes and the native services', () => {
    expect(listProjectSources(platform)).toEqual(
      expect.arrayContaining([
        expect.stringMatching(/app\/sign-in\/index\.tsx$/),
        expect.stringMatching(/native-services\.ts$/),
      ]),
    );
  });

  test('holds nothing from dev/ or from tests', () => {
    expect(
      listProjectSources(platform).filter((path) => /(^|\/)(dev|test)\/|\.test\./.test(path)),
    ).toEqual([]);
  });
});
