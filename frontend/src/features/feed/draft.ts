import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { getAccountStorageKey } from '@/api/accountStorage';
import { reportError } from '@/api/config';
import { createId } from '@/api/createId';
import { useCurrentProfile } from '@/api/session';

import { postValuesSchema, type PostValues } from './postForm';

const draftSchema = z.object({ postId: z.string(), values: postValuesSchema });

export type Draft = z.infer<typeof draftSchema>;

function useDraftKey(): string {
  return getAccountStorageKey(useCurrentProfile().id, 'post-draft');
}

/** The data is null without a draft, or with one in the format of another app version. */
export function useSavedDraft() {
  const draftKey = useDraftKey();
  return useQuery({
    queryKey: [draftKey],
    queryFn: async () => {
      const json = await AsyncStorage.getItem(draftKey);
      return draftSchema.safeParse(JSON.parse(json ?? 'null')).data ?? null;
    },
    gcTime: 0,
  });
}

/**
 * Stores the form after each change. The stored post ID changes with the input: after a restart an
 * unchanged retry cannot publish twice, and a changed one is not mistaken for the first attempt.
 */
export function useDraftStorage(form: UseFormReturn<PostValues>, savedDraft: Draft | null) {
  const draftKey = useDraftKey();
  const draftRef = useRef(savedDraft);
  const sentPostIdRef = useRef<string>(null);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values: formValues }) => {
          const values = postValuesSchema.parse(formValues);
          if (JSON.stringify(values) !== JSON.stringify(draftRef.current?.values)) {
            draftRef.current = { postId: createId(), values };
            AsyncStorage.setItem(draftKey, JSON.stringify(draftRef.current)).catch(reportError);
          }
        },
      }),
    [form, draftKey],
  );

  return {
    /** Repeats the ID that this form has sent, so that an edited retry gets `already_saved`. */
    getPostId: () => (sentPostIdRef.current ??= draftRef.current?.postId ?? createId()),
    /** Makes the next attempt a separate post. */
    resetPostId: () => {
      sentPostIdRef.current = createId();
    },
    deleteDraft: () => void AsyncStorage.removeItem(draftKey).catch(reportError),
  };
}
