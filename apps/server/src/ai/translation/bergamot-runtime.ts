import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { compileFunction } from 'node:vm';

const RUNTIME_MODULE_PATH = '@browsermt/bergamot-translator/worker/bergamot-translator-worker';

/** Maps each matrix routine that Firefox supplies natively to the module's own portable version. */
const MATRIX_ROUTINE_EXPORTS = {
  int8_prepare_a: 'int8PrepareAFallback',
  int8_prepare_b: 'int8PrepareBFallback',
  int8_prepare_b_from_transposed: 'int8PrepareBFromTransposedFallback',
  int8_prepare_b_from_quantized_transposed: 'int8PrepareBFromQuantizedTransposedFallback',
  int8_prepare_bias: 'int8PrepareBiasFallback',
  int8_multiply_and_add_bias: 'int8MultiplyAndAddBiasFallback',
  int8_select_columns_of_b: 'int8SelectColumnsOfBFallback',
};

type WasmExports = Record<string, (...values: number[]) => unknown>;

/** TypeScript declares this global only in its DOM library. */
declare const WebAssembly: {
  instantiate(bytes: Uint8Array, imports: object): Promise<{ instance: { exports: WasmExports } }>;
};

/** An object on the WebAssembly heap, which the garbage collector does not free. */
interface HeapObject {
  delete(): void;
}

interface HeapVector<Element> extends HeapObject {
  push_back(element: Element): void;
  get(index: number): Element;
}

interface AlignedMemory extends HeapObject {
  getByteArrayView(): Int8Array;
}

type TextVector = HeapVector<string>;
type OptionsVector = HeapVector<{ alignment: boolean; html: boolean; qualityScores: boolean }>;
type ResponseVector = HeapVector<HeapObject & { getTranslatedText(): string }>;

/** The part of Bergamot's C++ interface in use. */
export interface BergamotRuntime {
  AlignedMemory: new (sizeBytes: number, alignmentBytes: number) => AlignedMemory;
  AlignedMemoryList: new () => HeapVector<AlignedMemory>;
  VectorString: new () => TextVector;
  VectorResponseOptions: new () => OptionsVector;
  TranslationModel: new (
    configurationYaml: string,
    model: AlignedMemory,
    shortlist: AlignedMemory,
    vocabularies: HeapVector<AlignedMemory>,
    qualityModel: null,
  ) => HeapObject;
  BlockingService: new (options: { cacheSize: number }) => {
    translate(model: HeapObject, texts: TextVector, options: OptionsVector): ResponseVector;
  };
}

/**
 * Instantiates Bergamot's Emscripten build. The package's own wrapper cannot do it: it fails on
 * Node 20 with "require is not defined".
 */
export async function loadBergamotRuntime(): Promise<BergamotRuntime> {
  const require = createRequire(import.meta.url);
  const script = await readFile(require.resolve(`${RUNTIME_MODULE_PATH}.js`), 'utf8');
  const wasmBytes = await readFile(require.resolve(`${RUNTIME_MODULE_PATH}.wasm`));

  let wasmExports: WasmExports = {};
  const matrixRoutines = Object.fromEntries(
    Object.entries(MATRIX_ROUTINE_EXPORTS).map(([importName, exportName]) => [
      importName,
      (...values: number[]) => wasmExports[exportName]?.(...values),
    ]),
  );

  return new Promise((resolve, reject) => {
    // The script adds the C++ classes to this object.
    const emscriptenModule = {
      instantiateWasm(imports: object, acceptInstance: (instance: object) => void) {
        WebAssembly.instantiate(wasmBytes, { ...imports, wasm_gemm: matrixRoutines })
          .then(({ instance }) => {
            wasmExports = instance.exports;
            acceptInstance(instance);
          })
          .catch(reject);
        return {};
      },
      onRuntimeInitialized(this: BergamotRuntime) {
        resolve(this);
      },
    };
    compileFunction(script, ['Module']).call(undefined, emscriptenModule);
  });
}
