import type { FileWriter } from '@/platform/file-store';

/** Collects appends of any size into writes of `capacityBytes`. */
export function createWriteBuffer(writer: FileWriter, capacityBytes: number) {
  const buffer = new Uint8Array(capacityBytes);
  let usedBytes = 0;

  async function flushBytes(): Promise<void> {
    await writer.appendBytes(buffer.subarray(0, usedBytes));
    usedBytes = 0;
  }

  async function appendBytes(bytes: Uint8Array): Promise<void> {
    let remainingBytes = bytes;
    while (remainingBytes.length > 0) {
      if (usedBytes === capacityBytes) {
        await flushBytes();
      }
      const fittingBytes = remainingBytes.subarray(0, capacityBytes - usedBytes);
      buffer.set(fittingBytes, usedBytes);
      usedBytes += fittingBytes.length;
      remainingBytes = remainingBytes.subarray(fittingBytes.length);
    }
  }

  return { appendBytes, flushBytes };
}
