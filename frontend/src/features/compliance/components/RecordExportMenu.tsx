import { useState } from 'react';

import { useShareFile } from '@/api/files';
import { ActionSheet } from '@/components/ActionSheet';
import { IconButton } from '@/components/IconButton';
import { showErrorToast } from '@/components/ToastHost';

const FORMATS = [
  {
    extension: 'pdf',
    mimeType: 'application/pdf',
    icon: 'file-text',
    description: 'To print or send',
  },
  { extension: 'csv', mimeType: 'text/csv', icon: 'grid', description: 'For a spreadsheet' },
] as const;

export function RecordExportMenu({ id, name }: { id: string; name: string }) {
  const [isOpen, setIsOpen] = useState(false);
  const shareFile = useShareFile();
  const baseName = `${name.replace(/[\\/:*?"<>|.]/g, '')} record`;
  return (
    <>
      <IconButton
        icon="download"
        accessibilityLabel="Export record"
        isLoading={shareFile.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title="Export record"
        subtitle={name}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={FORMATS.map(({ extension, mimeType, icon, description }) => ({
          label: extension.toUpperCase(),
          description,
          icon,
          requiresConnection: true,
          onPress: () =>
            shareFile.mutate(
              {
                path: `/records/${id}/${extension}`,
                fileName: `${baseName}.${extension}`,
                mimeType,
              },
              { onError: (error) => showErrorToast(error) },
            ),
        }))}
      />
    </>
  );
}
