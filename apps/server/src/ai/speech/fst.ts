/** A weighted finite-state acceptor. Its states are indexes, and state 0 is the start. */
export type Fst = FstState[];

interface FstState {
  /** The cost of ending the input in this state. */
  finalCost: number;
  arcs: { label: number; cost: number; nextState: number }[];
}

/** The label of an arc that consumes no input. */
export const EPSILON_LABEL = 0;

const MAGIC_NUMBER = 2_125_659_606;
const FILE_VERSION = 2;
const EXPANDED_AND_MUTABLE_PROPERTIES = 0b11;
const HEADER_SIZE_BYTES = 66;
const STATE_SIZE_BYTES = 12;
const ARC_SIZE_BYTES = 16;

/** Returns `fst` in OpenFst's binary `VectorFst<StdArc>` format, with no output labels. */
export function serializeFst(fst: Fst): Buffer {
  const arcCount = fst.reduce((total, state) => total + state.arcs.length, 0);
  const bytes = Buffer.alloc(
    HEADER_SIZE_BYTES + fst.length * STATE_SIZE_BYTES + arcCount * ARC_SIZE_BYTES,
  );
  let offset = 0;
  const writeInt32 = (value: number) => (offset = bytes.writeInt32LE(value, offset));
  const writeInt64 = (value: number) => (offset = bytes.writeBigInt64LE(BigInt(value), offset));
  const writeFloat = (value: number) => (offset = bytes.writeFloatLE(value, offset));

  writeInt32(MAGIC_NUMBER);
  for (const typeName of ['vector', 'standard']) {
    writeInt32(typeName.length);
    offset += bytes.write(typeName, offset);
  }
  writeInt32(FILE_VERSION);
  writeInt32(0); // Flags: no symbol tables.
  writeInt64(EXPANDED_AND_MUTABLE_PROPERTIES);
  writeInt64(0); // Start state.
  writeInt64(fst.length);
  writeInt64(arcCount);

  for (const { finalCost, arcs } of fst) {
    writeFloat(finalCost);
    writeInt64(arcs.length);
    for (const { label, cost, nextState } of arcs) {
      writeInt32(label);
      writeInt32(EPSILON_LABEL);
      writeFloat(cost);
      writeInt32(nextState);
    }
  }
  return bytes;
}
