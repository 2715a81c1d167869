import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import type { FormFieldProps } from '@/components/formField';
import { Row } from '@/components/Row';

import { useUploadField } from '../uploadField';
import { ImageSourceSheet } from './ImageSourceSheet';
import { MediaImage } from './MediaImage';
import { UploadPreview } from './UploadPreview';

interface ImageFieldProps {
  label: string;
  hint?: string;
  /** Makes it a profile photo: cropped square, and shown as this person's avatar. */
  avatarName?: string;
}

/** The value is the image's URL or null. Validate it with `mediaUrlSchema.nullable()`. */
export function FormImageField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  avatarName,
}: FormFieldProps<Values, string | null | undefined, Output> & ImageFieldProps) {
  const { field, fieldState } = useController({ control, name });
  const { url, isUnfinished, upload } = useUploadField(field);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isAvatar = avatarName !== undefined;

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      {url && !isAvatar ? <MediaImage url={url} accessibilityLabel={label} /> : null}
      {isUnfinished ? (
        <UploadPreview upload={upload} />
      ) : (
        <Row gap="md">
          {isAvatar && <Avatar name={avatarName} photoUrl={url} size="lg" />}
          <Button
            flex
            variant="secondary"
            size="compact"
            icon="camera"
            label={url ? 'Change' : 'Add a photo'}
            onPress={() => setIsSheetOpen(true)}
          />
          {url ? (
            <Button
              flex
              variant="secondary"
              size="compact"
              icon="trash-2"
              label="Remove"
              onPress={upload.clear}
            />
          ) : null}
        </Row>
      )}
      <ImageSourceSheet
        isOpen={isSheetOpen}
        isSquare={isAvatar}
        onClose={() => setIsSheetOpen(false)}
        onPick={upload.start}
      />
    </Field>
  );
}
