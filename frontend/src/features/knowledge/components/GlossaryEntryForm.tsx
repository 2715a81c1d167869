import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '@/api/errors';
import { useIsOffline } from '@/api/useIsOffline';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/DialogProvider';
import { FormTextField } from '@/components/FormTextField';
import { useSheetDiscardGuard } from '@/components/useSheetDiscardGuard';

import { glossaryEntrySchema } from '../forms';
import { useDeleteGlossaryEntry, useSaveGlossaryEntry, type GlossaryEntry } from '../queries';

type GlossaryEntryFormProps = {
  /** A new entry has no terms. */
  entry: GlossaryEntry;
  onDone: () => void;
};

export function GlossaryEntryForm({ entry, onDone }: GlossaryEntryFormProps) {
  const isNew = entry.terms.length === 0;
  const form = useForm({
    resolver: zodResolver(glossaryEntrySchema),
    defaultValues: { terms: entry.terms.join(', ') },
  });
  const saveEntry = useSaveGlossaryEntry(entry.id, isNew);
  const deleteEntry = useDeleteGlossaryEntry();
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  useSheetDiscardGuard(form.formState.isDirty);
  const callbacks = {
    onSuccess: onDone,
    onError: (error: Error) => form.setError('terms', { message: getErrorMessage(error) }),
  };

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete these terms?',
      message: 'The assistant will no longer treat them as the same.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteEntry.mutate(entry.id, callbacks);
    }
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="terms"
        label="Terms that mean the same"
        hint="Separate them with commas."
        placeholder="transaction coordinator, TC"
        autoCapitalize="none"
        multiline
        lineCount={3}
      />
      <Button
        label="Save"
        isLoading={saveEntry.isPending}
        requiresConnection
        onPress={() => void form.handleSubmit(({ terms }) => saveEntry.mutate(terms, callbacks))()}
      />
      {!isNew && (
        <Button
          label="Delete terms"
          variant="destructive"
          isLoading={deleteEntry.isPending}
          disabled={isOffline}
          onPress={() => void confirmDeletion()}
        />
      )}
    </>
  );
}
