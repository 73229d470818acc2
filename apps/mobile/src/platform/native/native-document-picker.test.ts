import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { nativeDocumentPicker } from './native-document-picker';

const mockRelocateFile = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents' },
  File: jest.fn((...segments) => ({
    uri: segments.join('/'),
    copy: ({ uri }) => mockRelocateFile('copy', segments[0], uri),
    move: ({ uri }) => mockRelocateFile('move', segments[0], uri),
  })),
}));

test('returns no documents when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeDocumentPicker.pickDocuments()).toEqual([]);
});

test("moves a cache copy, and never moves the user's original", async () => {
  jest.mocked(getDocumentAsync).mockImplementation(async (options) => ({
    canceled: false,
    assets: [
      {
        name: 'Talk.mp3',
        uri: options?.copyToCacheDirectory ? 'cache' : 'original',
        lastModified: 0,
      },
    ],
  }));
  const [document] = await nativeDocumentPicker.pickDocuments();

  await document.saveToPath('temporary/1');

  const expectedOperation = Platform.OS === 'ios' ? ['move', 'cache'] : ['copy', 'original'];
  expect(mockRelocateFile.mock.calls).toEqual([[...expectedOperation, 'documents/temporary/1']]);
});
