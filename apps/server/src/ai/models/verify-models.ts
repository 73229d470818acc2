import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { MODEL_PACKAGES, type ModelPackage } from './catalog';

const READ_BUFFER_BYTES = 1024 ** 2;

/** Returns whether the file exists and, if `expectedSha256` is known, has that checksum. */
export async function isFileValid(path: string, expectedSha256?: string): Promise<boolean> {
  if (!existsSync(path)) {
    return false;
  }
  if (expectedSha256 === undefined) {
    return true;
  }
  const hash = createHash('sha256');
  await pipeline(createReadStream(path, { highWaterMark: READ_BUFFER_BYTES }), hash);
  return hash.digest('hex') === expectedSha256;
}

/** Returns the names of the package's files that are missing or corrupt in `packageDirectory`. */
export async function findInvalidPackageFiles(
  packageDirectory: string,
  { files }: ModelPackage,
): Promise<string[]> {
  const invalidNames: string[] = [];
  for (const { name, sha256 } of files) {
    if (!(await isFileValid(join(packageDirectory, name), sha256))) {
      invalidNames.push(name);
    }
  }
  return invalidNames;
}

/** Returns the required packages and the optional ones that have a directory. */
export function listExpectedPackages(modelDirectory: string): ModelPackage[] {
  return MODEL_PACKAGES.filter(
    ({ name, isRequired }) => isRequired || existsSync(join(modelDirectory, name)),
  );
}

/** Returns the paths, relative to `modelDirectory`, of expected files that are missing or corrupt. */
export async function findInvalidModelFiles(modelDirectory: string): Promise<string[]> {
  const pathsByPackage = await Promise.all(
    listExpectedPackages(modelDirectory).map(async (modelPackage) => {
      const packageDirectory = join(modelDirectory, modelPackage.name);
      const fileNames = await findInvalidPackageFiles(packageDirectory, modelPackage);
      return fileNames.map((fileName) => join(modelPackage.name, fileName));
    }),
  );
  return pathsByPackage.flat();
}
