import type { Sharing } from '@/platform/sharing';

interface FakeSharing extends Sharing {
  sharedPaths: string[];
  copiedTexts: string[];
}

export function createFakeSharing(): FakeSharing {
  const sharedPaths: string[] = [];
  const copiedTexts: string[] = [];
  return {
    sharedPaths,
    copiedTexts,
    shareFile: async (path) => void sharedPaths.push(path),
    copyText: async (text) => void copiedTexts.push(text),
  };
}
