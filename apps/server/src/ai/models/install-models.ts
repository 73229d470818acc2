import { createReadStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { extract } from 'tar';
import createBzip2Decoder from 'unbzip2-stream';

import type { ArchiveSource, ModelPackage } from './catalog';
import { downloadFile, type DownloadProgress, ModelDownloadError } from './download-file';
import { findInvalidPackageFiles } from './verify-models';

async function downloadArchive(
  modelPackage: ModelPackage,
  { archiveUrl, sha256 }: ArchiveSource,
  outputDirectory: string,
  progress: DownloadProgress,
): Promise<void> {
  const archivePath = join(outputDirectory, 'archive.tar.bz2');
  await downloadFile({ url: archiveUrl, outputPath: archivePath, sha256 }, progress);
  const fileNames = modelPackage.files.map((file) => file.name);
  await pipeline(
    createReadStream(archivePath),
    createBzip2Decoder(),
    extract({
      cwd: outputDirectory,
      strip: 1,
      filter: (path) => fileNames.includes(basename(path)),
    }),
  ).catch((error: unknown) => {
    throw new ModelDownloadError(`Cannot extract ${archiveUrl}: ${String(error)}`, {
      cause: error,
    });
  });
  await rm(archivePath);

  const invalidNames = await findInvalidPackageFiles(outputDirectory, modelPackage);
  if (invalidNames.length > 0) {
    throw new ModelDownloadError(
      `${archiveUrl} lacks, or has the wrong checksum for: ${invalidNames.join(', ')}`,
    );
  }
}

async function downloadPackage(
  modelPackage: ModelPackage,
  outputDirectory: string,
  progress: DownloadProgress,
): Promise<void> {
  const { source, files } = modelPackage;
  if ('archiveUrl' in source) {
    await downloadArchive(modelPackage, source, outputDirectory, progress);
    return;
  }
  for (const { name, sha256 } of files) {
    const url = `${source.baseUrl}/${name}`;
    await downloadFile({ url, outputPath: join(outputDirectory, name), sha256 }, progress);
  }
}

/**
 * Downloads each of `modelPackages` that is missing or corrupt. A package is assembled and verified
 * in a staging directory and then renamed, so its directory never holds a partial file.
 */
export async function installModels(
  modelDirectory: string,
  modelPackages: ModelPackage[],
  progress: DownloadProgress,
): Promise<void> {
  for (const modelPackage of modelPackages) {
    const packageDirectory = join(modelDirectory, modelPackage.name);
    if ((await findInvalidPackageFiles(packageDirectory, modelPackage)).length === 0) {
      continue;
    }
    const stagingDirectory = join(modelDirectory, `.${modelPackage.name}.partial`);
    await mkdir(stagingDirectory, { recursive: true });
    try {
      await downloadPackage(modelPackage, stagingDirectory, progress);
      await rm(packageDirectory, { recursive: true, force: true });
      await rename(stagingDirectory, packageDirectory);
    } finally {
      await rm(stagingDirectory, { recursive: true, force: true });
    }
  }
}
