import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';

import { nativeExternalStorage } from './native-external-storage';

jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: { pickFileAsync: jest.fn() },
  FileMode: {},
}));

afterEach(() => jest.restoreAllMocks());

function createMockFile(content: number[] = []) {
  return {
    content,
    get size() {
      return content.length;
    },
    delete: jest.fn(),
    write: jest.fn((bytes, { append }) =>
      content.splice(append ? content.length : 0, Infinity, ...bytes),
    ),
    open: jest.fn(() => ({
      size: content.length,
      offset: 0,
      readBytes(length) {
        return Uint8Array.from(content.slice(this.offset, this.offset + length));
      },
      writeBytes: (bytes) => content.push(...bytes),
      close: jest.fn(),
    })),
  };
}

function pickMockDirectory(uri: string, file = createMockFile()) {
  jest.mocked(Directory.pickDirectoryAsync).mockResolvedValue({ uri, createFile: () => file });
  return nativeExternalStorage.pickDirectory();
}

function pickMockFile(file) {
  jest.mocked(File.pickFileAsync).mockResolvedValue({ result: file, canceled: file === null });
  return nativeExternalStorage.pickFile();
}

test('a cancelled directory picker resolves to null', async () => {
  const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
  jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(Object.assign(new Error(), { code }));

  expect(await nativeExternalStorage.pickDirectory()).toBeNull();
});

test('a cancelled file picker resolves to null', async () => {
  expect(await pickMockFile(null)).toBeNull();
});

test.each([
  ['content://com.android.externalstorage.documents/tree/primary%3ADocuments', true],
  ['content://com.android.externalstorage.documents/tree/1A2B-3C4D%3ABackups', false],
  ['file:///private/var/mobile/Library/Mobile%20Documents/com~apple~CloudDocs/', true],
  ['file:///private/var/mobile/Library/LiveFiles/com.apple.filesystems.userfsd/USB/', false],
])('for %s, usesPhoneStorage is %s', async (uri, usesPhoneStorage) => {
  expect(await pickMockDirectory(uri)).toMatchObject({ usesPhoneStorage });
});

test('appends chunks to a created file in order', async () => {
  const file = createMockFile();
  const writer = await (await pickMockDirectory('picked', file)).createFile('a.tar', 'type');

  await writer.appendBytes(Uint8Array.of(1, 2));
  await writer.appendBytes(Uint8Array.of(3));
  await writer.close();

  expect(file.content).toEqual([1, 2, 3]);
});

test('fails when an Android provider does not keep every appended byte', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const file = createMockFile();
  file.write.mockImplementation();
  const writer = await (await pickMockDirectory('picked', file)).createFile('a.tar', 'type');

  await writer.appendBytes(Uint8Array.of(1, 2));

  await expect(writer.close()).rejects.toThrow('Expected a file of 2 bytes');
});

test("deletes the iOS picker's copy, and never the user's original on Android", async () => {
  const file = createMockFile();

  await pickMockFile(file);

  expect(file.delete).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('reads on after Android has closed the descriptor of a picked file', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(console, 'debug').mockImplementation();
  const file = createMockFile([1, 2, 3]);
  const reader = await pickMockFile(file);
  file.open.mock.results[0].value.readBytes = () => {
    throw new Error('Bad file descriptor');
  };

  expect(await reader.readRange(1, 2)).toEqual(Uint8Array.of(2, 3));
});
