export const BOX_HEADER_SIZE_BYTES = 8;

export function encodeUint16(value: number): Uint8Array {
  return Uint8Array.of(value >>> 8, value);
}

export function encodeUint32List(values: readonly number[] | Uint16Array): Uint8Array {
  const view = new DataView(new ArrayBuffer(values.length * 4));
  values.forEach((value, index) => view.setUint32(index * 4, value));
  return new Uint8Array(view.buffer);
}

export function encodeUint32(value: number): Uint8Array {
  return encodeUint32List([value]);
}

export function encodeZeros(byteCount: number): Uint8Array {
  return new Uint8Array(byteCount);
}

export function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** A box as its consecutive byte ranges, so that nesting does not copy a large sample table. */
export type Box = Uint8Array[];

export function getBoxSizeBytes(box: Box): number {
  return box.reduce((total, part) => total + part.length, 0);
}

export function buildBox(type: string, ...fields: (Uint8Array | Box)[]): Box {
  const content = fields.flat();
  const sizeBytes = BOX_HEADER_SIZE_BYTES + getBoxSizeBytes(content);
  return [encodeUint32(sizeBytes), encodeText(type), ...content];
}

/** Builds a box that starts with version 0 and no flags. */
export function buildFullBox(type: string, ...fields: (Uint8Array | Box)[]): Box {
  return buildBox(type, encodeUint32(0), ...fields);
}
