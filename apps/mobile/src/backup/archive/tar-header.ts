export const TAR_BLOCK_BYTES = 512;
/** A tar file ends with two blocks of zeros. */
export const TAR_TRAILER_BYTES = 2 * TAR_BLOCK_BYTES;

/** The byte ranges of a POSIX ustar header's fields. */
const FIELD_RANGES = {
  name: [0, 100],
  mode: [100, 108],
  userId: [108, 116],
  groupId: [116, 124],
  size: [124, 136],
  modifiedAt: [136, 148],
  checksum: [148, 156],
  type: [156, 157],
  magic: [257, 263],
  version: [263, 265],
} as const;
const REGULAR_FILE_TYPE = '0';
const SPACE_CHARACTER_CODE = 0x20;

type FieldName = keyof typeof FIELD_RANGES;

interface TarHeader {
  name: string;
  sizeBytes: number;
}

function getField(block: Uint8Array, fieldName: FieldName): Uint8Array {
  const [startIndex, endIndex] = FIELD_RANGES[fieldName];
  return block.subarray(startIndex, endIndex);
}

/** Throws a `RangeError` if `value` does not fit. */
function writeText(block: Uint8Array, fieldName: FieldName, value: string): void {
  getField(block, fieldName).set(new TextEncoder().encode(value));
}

/** A size of 8 GiB or more takes the terminator's byte as a twelfth digit, as tar tools allow. */
function writeOctal(block: Uint8Array, fieldName: FieldName, value: number): void {
  const digitCount = getField(block, fieldName).length - 1;
  writeText(block, fieldName, value.toString(8).padStart(digitCount, '0'));
}

function readText(block: Uint8Array, fieldName: FieldName): string {
  return String.fromCharCode(...getField(block, fieldName)).replaceAll('\0', '');
}

/** Returns NaN unless the field holds an unsigned octal number. */
function readOctal(block: Uint8Array, fieldName: FieldName): number {
  return Number(`0o${readText(block, fieldName).trim()}`);
}

function computeChecksum(block: Uint8Array): number {
  return new Uint8Array(block)
    .fill(SPACE_CHARACTER_CODE, ...FIELD_RANGES.checksum)
    .reduce((sum, byte) => sum + byte, 0);
}

export function getPaddingBytes(sizeBytes: number): number {
  return (TAR_BLOCK_BYTES - (sizeBytes % TAR_BLOCK_BYTES)) % TAR_BLOCK_BYTES;
}

export function encodeTarHeader({ name, sizeBytes }: TarHeader, modifiedAt: Date): Uint8Array {
  const block = new Uint8Array(TAR_BLOCK_BYTES);
  writeText(block, 'name', name);
  writeOctal(block, 'mode', 0o600);
  writeOctal(block, 'userId', 0);
  writeOctal(block, 'groupId', 0);
  writeOctal(block, 'size', sizeBytes);
  writeOctal(block, 'modifiedAt', Math.floor(modifiedAt.getTime() / 1000));
  writeText(block, 'type', REGULAR_FILE_TYPE);
  writeText(block, 'magic', 'ustar');
  writeText(block, 'version', '00');
  writeOctal(block, 'checksum', computeChecksum(block));
  return block;
}

/** Returns null unless `block` is a complete header with a valid checksum. */
export function decodeTarHeader(block: Uint8Array): TarHeader | null {
  const sizeBytes = readOctal(block, 'size');
  const isValid =
    block.length === TAR_BLOCK_BYTES &&
    !Number.isNaN(sizeBytes) &&
    readOctal(block, 'checksum') === computeChecksum(block);
  return isValid ? { name: readText(block, 'name'), sizeBytes } : null;
}
