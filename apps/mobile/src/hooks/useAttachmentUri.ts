import { useEffect, useState } from 'react';

import { getAttachmentPath } from '../domain/note/mediaPaths';
import type { Attachment } from '../domain/note/noteSnapshot';
import { useServices } from './useServices';

/** Returns undefined during the first check, and null for as long as the file is not downloaded. */
export function useAttachmentUri(
  attachment: Pick<Attachment, 'id' | 'fileName'>,
): string | null | undefined {
  const { adapters, media } = useServices();
  const path = getAttachmentPath(attachment);
  const [file, setFile] = useState<{ path: string; uri: string | null }>();

  useEffect(() => {
    let isCurrent = true;
    async function checkFile(): Promise<void> {
      const isOnDevice = (await adapters.fileStore.getSize(path)) !== null;
      const uri = isOnDevice ? await adapters.fileStore.resolveUri(path) : null;
      if (isOnDevice) unsubscribe();
      if (!isCurrent) return;
      setFile((previous) =>
        previous?.path === path && previous.uri === uri ? previous : { path, uri },
      );
    }
    const unsubscribe = media.transfers.subscribe(() => checkFile().catch(adapters.reportError));
    checkFile().catch(adapters.reportError);
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [path, adapters, media]);

  return file?.path === path ? file.uri : undefined;
}
