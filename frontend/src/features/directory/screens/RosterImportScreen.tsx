import { useState } from 'react';

import { reportError } from '@/api/config';
import { getErrorMessage } from '@/api/errors';
import { useShareFile } from '@/api/files';
import { Button } from '@/components/Button';
import { KeyValueRow } from '@/components/KeyValueRow';
import { ListGroup } from '@/components/ListGroup';
import { Notice } from '@/components/Notice';
import { ScrollScreen } from '@/components/ScrollScreen';
import { showToast } from '@/components/ToastHost';
import { StepIntro } from '@/features/accounts/components/StepIntro';
import { pickFile } from '@/features/media/pickers';
import type { LocalFile } from '@/services/types';

import { useRosterPreview } from '../adminQueries';
import { RosterPreview } from '../components/RosterPreview';

const TEMPLATE_FILE = {
  fileName: 'keyhall-roster.csv',
  mimeType: 'text/csv',
  content: 'Email,Name,Title,Phone,Role,Office,Team\r\n',
};

const ERROR_MESSAGES = {
  payload_too_large: 'That file is over 2 MB. Save it as CSV, with 5,000 people at most.',
};

function showFileError(error: unknown) {
  reportError(error);
  showToast({ type: 'error', message: 'That file couldn’t be opened. Please try again.' });
}

export function RosterImportScreen() {
  const [file, setFile] = useState<LocalFile>();
  const preview = useRosterPreview(file);
  const shareFile = useShareFile();

  function chooseFile() {
    // Android labels CSV files with several MIME types, so a filter would hide some of them.
    pickFile().then((pickedFile) => pickedFile && setFile(pickedFile), showFileError);
  }

  if (file && preview.data) {
    return <RosterPreview file={file} report={preview.data} onChooseFile={chooseFile} />;
  }
  return (
    <ScrollScreen
      title="Import roster"
      gap="lg"
      footer={
        <>
          {preview.error && (
            <Notice
              tone="error"
              title={file?.fileName}
              message={getErrorMessage(preview.error, ERROR_MESSAGES)}
            />
          )}
          <Button
            label="Choose a CSV file"
            icon="upload"
            isLoading={preview.isFetching}
            requiresConnection
            onPress={chooseFile}
          />
        </>
      }
    >
      <StepIntro
        icon="users"
        heading="Invite everyone at once"
        message="Save up to 5,000 people from Excel or Google Sheets as CSV. You check every row before anything is sent."
      />
      <ListGroup title="Columns, in any order">
        <KeyValueRow label="Email" value="Required" tone="primary" />
        <KeyValueRow label="Name, Title, Phone" value="Optional" />
        <KeyValueRow label="Role" value="Agent (default), Staff or Admin" />
        <KeyValueRow label="Office" value="One of your offices" />
        <KeyValueRow label="Team" value="Added if it’s new" />
      </ListGroup>
      <Button
        label="Get a blank template"
        icon="download"
        variant="secondary"
        size="compact"
        onPress={() => shareFile.mutate(TEMPLATE_FILE, { onError: showFileError })}
      />
    </ScrollScreen>
  );
}
