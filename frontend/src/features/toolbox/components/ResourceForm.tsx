import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Column } from '@/components/Column';
import { FilterChips } from '@/components/FilterChips';
import { FormScreen } from '@/components/FormScreen';
import { FormSegmentedField } from '@/components/FormSegmentedField';
import { FormTextField } from '@/components/FormTextField';
import { FormUrlField } from '@/components/FormUrlField';
import { FormFileField } from '@/features/media/components/FormFileField';
import {
  fileOrLinkSchema,
  getChosenUrl,
  getFileOrLinkValues,
  SOURCE_OPTIONS,
  validateChosenUrl,
  type FileOrLinkValues,
} from '@/features/media/fileOrLink';
import type { MediaFile } from '@/features/media/useMediaUpload';

import { useResources, type Resource } from '../queries';
import { KIND_STYLES, type ResourceKind } from '../resources';

const MAX_DESCRIPTION_LENGTH = 300;
const KINDS = ['link', 'file', 'template'] as const;
const KIND_OPTIONS = KINDS.map((value) => ({ value, label: KIND_STYLES[value].label }));

function getSource(kind: ResourceKind, templateSource: FileOrLinkValues['source']) {
  return kind === 'template' ? templateSource : kind;
}

const resourceSchema = fileOrLinkSchema
  .extend({
    kind: z.enum(KINDS),
    title: z.string().trim().min(1, 'Enter a title.').max(200, 'Use 200 characters or fewer.'),
    category: z
      .string()
      .trim()
      .min(1, 'Enter a category.')
      .max(100, 'Use 100 characters or fewer.'),
    description: z.string().trim().max(MAX_DESCRIPTION_LENGTH, 'Use 300 characters or fewer.'),
  })
  .superRefine((values, context) =>
    validateChosenUrl({ ...values, source: getSource(values.kind, values.source) }, context),
  )
  .transform(({ source, mediaUrl, link, ...values }) => ({
    ...values,
    url: getChosenUrl({ source: getSource(values.kind, source), mediaUrl, link }),
  }));

type ResourceFormProps = {
  resource?: Resource;
  actions?: ReactNode;
  hasDiscardGuard?: boolean;
  mutation: { isPending: boolean; error: Error | null };
  onSubmit: (values: z.output<typeof resourceSchema>) => void;
};

export function ResourceForm({ resource, ...screenProps }: ResourceFormProps) {
  const categories = new Set(useResources().data?.map(({ category }) => category));
  // The file field forgets its upload's name while another kind is selected.
  const [fileName, setFileName] = useState(resource?.file?.fileName);
  const form = useForm({
    resolver: zodResolver(resourceSchema),
    defaultValues: {
      kind: resource?.kind ?? 'link',
      title: resource?.title ?? '',
      category: resource?.category ?? '',
      description: resource?.description ?? '',
      ...getFileOrLinkValues(resource?.url),
    },
  });
  const { control } = form;
  const [kind, source, category] = useWatch({ control, name: ['kind', 'source', 'category'] });

  function fillField(name: 'title' | 'category', value: string) {
    form.setValue(name, value, { shouldDirty: true });
    form.clearErrors(name);
  }

  function adoptFileName(media: MediaFile) {
    setFileName(media.fileName);
    if (!form.getValues('title')) {
      fillField('title', media.fileName.replace(/\.\w+$/, ''));
    }
  }

  return (
    <FormScreen
      title={resource ? 'Edit resource' : 'New resource'}
      form={form}
      submitLabel={resource ? 'Save' : 'Add to toolbox'}
      {...screenProps}
    >
      <FormSegmentedField control={control} name="kind" label="Type" options={KIND_OPTIONS} />
      {kind === 'template' && (
        <FormSegmentedField
          control={control}
          name="source"
          label="Source"
          options={SOURCE_OPTIONS}
        />
      )}
      {getSource(kind, source) === 'file' ? (
        <FormFileField
          control={control}
          name="mediaUrl"
          label="File"
          hint={fileName ? 'Tap to replace it. Up to 50 MB.' : 'Up to 50 MB'}
          initialFileName={fileName}
          onUploaded={adoptFileName}
        />
      ) : (
        <FormUrlField control={control} name="link" label="Web address" />
      )}
      <FormTextField control={control} name="title" label="Title" />
      <Column gap="sm">
        <FormTextField control={control} name="category" label="Category" />
        {categories.size > 0 && (
          <FilterChips
            options={[...categories].map((name) => ({ value: name, label: name }))}
            value={category}
            onChange={(name) => fillField('category', name)}
          />
        )}
      </Column>
      <FormTextField
        control={control}
        name="description"
        label="Description (optional)"
        multiline
        lineCount={2}
        characterLimit={MAX_DESCRIPTION_LENGTH}
      />
    </FormScreen>
  );
}
