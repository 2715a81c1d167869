import { useController, type FieldValues } from 'react-hook-form';

import { reportError } from '@/api/config';
import { Column } from '@/components/Column';
import { Field } from '@/components/Field';
import type { FormFieldProps } from '@/components/formField';
import { PickerField } from '@/components/PickerField';
import { Row } from '@/components/Row';
import { TextLink } from '@/components/TextLink';
import { showToast } from '@/components/ToastHost';

import { pickFile, type PickedFile } from '../pickers';
import { useUploadField } from '../uploadField';
import type { MediaFile } from '../useMediaUpload';
import { UploadPreview } from './UploadPreview';

interface FileFieldProps {
  label: string;
  hint?: string;
  /** Such as `['application/pdf']` or `['video/*']`. */
  mimeTypes?: string[];
  /** The name of the file that the form starts with. */
  initialFileName?: string | null;
  isClearable?: boolean;
  onUploaded?: (media: MediaFile, file: PickedFile) => void;
}

/** The value is the file's URL or null. Validate it with `mediaUrlSchema`. */
export function FormFileField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint = 'Up to 50 MB',
  mimeTypes,
  initialFileName,
  isClearable = false,
  onUploaded,
}: FormFieldProps<Values, string | null | undefined, Output> & FileFieldProps) {
  const { field, fieldState } = useController({ control, name });
  const { url, isUnfinished, upload } = useUploadField({ ...field, onUploaded });
  const fieldProps = { label, hint, error: fieldState.error?.message };
  const fileName = upload.media?.fileName ?? initialFileName ?? 'Uploaded file';

  async function chooseFile() {
    try {
      const file = await pickFile(mimeTypes);
      if (file) {
        upload.start(file);
      }
    } catch (error) {
      reportError(error);
      showToast({ type: 'error', message: "That file couldn't be opened. Try another one." });
    }
  }

  if (isUnfinished) {
    return (
      <Field {...fieldProps}>
        <UploadPreview upload={upload} />
      </Field>
    );
  }
  return (
    <Column>
      <PickerField
        {...fieldProps}
        icon={url ? 'refresh-cw' : 'upload'}
        placeholder="Choose a file"
        valueText={url ? fileName : undefined}
        onPress={() => void chooseFile()}
      />
      {url && isClearable ? (
        <Row>
          <TextLink label="Remove file" icon="trash-2" onPress={upload.clear} />
        </Row>
      ) : null}
    </Column>
  );
}
