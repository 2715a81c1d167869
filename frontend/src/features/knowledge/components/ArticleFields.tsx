import { useRef, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Column } from '@/components/Column';
import { FormTextField } from '@/components/FormTextField';
import { Markdown } from '@/components/Markdown';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';

import type { ArticleValues } from '../forms';
import { applyFormat, type MarkdownFormat, type TextSelection } from '../markdownFormats';
import { TopicField } from './TopicField';

const MODES = [
  { value: 'write', label: 'Write' },
  { value: 'preview', label: 'Preview' },
] as const;

const FORMATS = [
  { format: 'heading', label: 'Heading', icon: 'type' },
  { format: 'bold', label: 'Bold', icon: 'bold' },
  { format: 'bullets', label: 'List', icon: 'list' },
  { format: 'steps', label: 'Steps', icon: 'hash' },
] as const;

function BodyField() {
  const { control } = useFormContext<ArticleValues>();
  const { field, fieldState } = useController({ control, name: 'body' });
  const [mode, setMode] = useState<(typeof MODES)[number]['value']>('write');
  const selectionRef = useRef<TextSelection>(null);

  function formatSelection(format: MarkdownFormat) {
    const end = field.value.length;
    field.onChange(applyFormat(field.value, selectionRef.current ?? { start: end, end }, format));
  }

  return (
    <Column gap="sm">
      <SegmentedControl
        accessibilityLabel="Editor mode"
        options={MODES}
        value={mode}
        onChange={setMode}
      />
      {mode === 'write' ? (
        <>
          <ChipRow>
            {FORMATS.map(({ format, ...chipProps }) => (
              <Chip key={format} {...chipProps} onPress={() => formatSelection(format)} />
            ))}
          </ChipRow>
          <FormTextField
            control={control}
            name="body"
            label="Article text"
            hint="Markdown. The assistant turns numbered steps into a guide."
            multiline
            lineCount={10}
            scrollEnabled={false}
            onSelectionChange={({ nativeEvent }) => {
              selectionRef.current = nativeEvent.selection;
            }}
          />
        </>
      ) : (
        <Card tone={fieldState.error && 'error'}>
          {fieldState.error && <Text tone="error">{fieldState.error.message}</Text>}
          {field.value.trim() ? (
            <Markdown text={field.value} />
          ) : (
            <Text tone="muted">Nothing to preview yet.</Text>
          )}
        </Card>
      )}
    </Column>
  );
}

/** Edits the `ArticleValues` of the surrounding FormProvider. */
export function ArticleFields() {
  const { control } = useFormContext<ArticleValues>();
  return (
    <>
      <FormTextField control={control} name="title" label="Title" />
      <TopicField />
      <BodyField />
    </>
  );
}
