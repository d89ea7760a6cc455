import { useState } from 'react';

import { type TextFile, useServices } from '../../../services';

interface FileSharing {
  status: 'idle' | 'busy' | 'failed';
  /** Resolves to whether the share sheet was shown. `createFile` returns null to cancel. */
  shareFile: (createFile: () => Promise<TextFile | null> | TextFile | null) => Promise<boolean>;
}

export function useFileSharing(mimeType: string): FileSharing {
  const { files, logger } = useServices();
  const [status, setStatus] = useState<FileSharing['status']>('idle');

  const shareFile: FileSharing['shareFile'] = async (createFile) => {
    setStatus('busy');
    try {
      const file = await createFile();
      if (file !== null) {
        await files.shareTextFile(file, mimeType);
      }
      setStatus('idle');
      return file !== null;
    } catch (error) {
      logger.logError(`Sharing a file of type "${mimeType}" failed`, error);
      setStatus('failed');
      return false;
    }
  };

  return { status, shareFile };
}
