import { useShareFile } from '@/api/files';
import { useIsOffline } from '@/api/useIsOffline';
import { openExternalUrl } from '@/components/externalLinks';
import { showErrorToast, showToast } from '@/components/ToastHost';

import type { Resource } from './queries';

/** Hands a resource to another app: a link to the browser, a file to the share sheet. */
export function useExportResource({ url, file }: Resource) {
  const shareFile = useShareFile();
  const isOffline = useIsOffline();

  function exportResource() {
    if (!file) {
      openExternalUrl(url);
    } else if (isOffline) {
      showToast({ type: 'info', message: 'You’re offline. Connect to open this file.' });
    } else if (!shareFile.isPending) {
      shareFile.mutate(
        { path: url, fileName: file.fileName, mimeType: file.contentType },
        { onError: (error) => showErrorToast(error) },
      );
    }
  }

  return { exportResource, isDownloading: shareFile.isPending };
}
