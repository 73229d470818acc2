/** Returns, for example, "1 recording" or "2 recordings". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns a size in the decimal units that phones use for storage, for example "1.2 GB". */
export function formatSize(sizeBytes: number): string {
  if (sizeBytes >= 1e9) {
    return `${Number((sizeBytes / 1e9).toFixed(1))} GB`;
  }
  if (sizeBytes >= 1e6) {
    return `${Number((sizeBytes / 1e6).toFixed(sizeBytes < 1e7 ? 1 : 0))} MB`;
  }
  return `${Math.ceil(sizeBytes / 1e3)} KB`;
}
