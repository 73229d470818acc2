import { createContext } from 'react';

import { useRequiredContext } from '@/platform/use-required-context';

import type { BackupController } from './backup-controller';

export const BackupControllerContext = createContext<BackupController | null>(null);

export function useBackupController(): BackupController {
  return useRequiredContext(BackupControllerContext, 'BackupControllerContext');
}
