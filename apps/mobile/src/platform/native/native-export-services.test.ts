import { setStringAsync } from 'expo-clipboard';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { nativePdfRenderer } from './native-pdf-renderer';
import { nativeSharing } from './native-sharing';

const mockMoveFile = jest.fn();

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents' },
  File: jest.fn((...segments) => ({
    uri: segments.join('/'),
    move: ({ uri }, options) => mockMoveFile(segments[0], uri, options),
  })),
}));

test('shares the URI of a file in the document directory', async () => {
  await nativeSharing.shareFile('exports/Talk.srt');

  expect(shareAsync).toHaveBeenCalledWith('documents/exports/Talk.srt');
});

test('suggests a file when the clipboard refuses the text', async () => {
  jest.mocked(setStringAsync).mockRejectedValue(new Error('TransactionTooLargeException'));

  await expect(nativeSharing.copyText('Text')).rejects.toThrow('Export it as a file instead.');
});

test('moves a rendered PDF out of the cache, over an earlier export', async () => {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'cache/1.pdf', numberOfPages: 1 });

  await nativePdfRenderer.renderToFile('<p>Text</p>', 'exports/Talk.pdf');

  expect(mockMoveFile).toHaveBeenCalledWith('cache/1.pdf', 'documents/exports/Talk.pdf', {
    overwrite: true,
  });
});
