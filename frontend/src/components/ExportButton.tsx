import { createQuerySerializer } from 'openapi-fetch';

import { useShareFile } from '@/api/files';

import { IconButton } from './IconButton';
import { showErrorToast } from './ToastHost';

const serializeQuery = createQuerySerializer();

interface ExportButtonProps {
  path: string;
  /** The filters on screen, which the export follows. */
  query: Record<string, string | undefined>;
  fileName: string;
}

export function ExportButton({ path, query, fileName }: ExportButtonProps) {
  const shareFile = useShareFile();
  const pathWithQuery = [path, serializeQuery(query)].filter(Boolean).join('?');
  const file = { path: pathWithQuery, fileName, mimeType: 'text/csv' };
  return (
    <IconButton
      icon="download"
      accessibilityLabel="Export as CSV"
      isLoading={shareFile.isPending}
      onPress={() => shareFile.mutate(file, { onError: (error) => showErrorToast(error) })}
    />
  );
}
