import { useState } from 'react';
import type { ShareResult } from '../types/sharing';
import { useActionRunner } from './useActionRunner';

interface FileSharing<FileType> {
  /** Stays true when a later share is cancelled. */
  isShared: boolean;
  shareFile(file: FileType): Promise<void>;
}

export function useFileSharing<FileType>(
  openShareSheet: (file: FileType) => Promise<ShareResult>,
): FileSharing<FileType> {
  const runAction = useActionRunner();
  const [isShared, setIsShared] = useState(false);

  function shareFile(file: FileType): Promise<void> {
    return runAction(async () => {
      if ((await openShareSheet(file)) === 'shared') {
        setIsShared(true);
      }
    });
  }

  return { isShared, shareFile };
}
