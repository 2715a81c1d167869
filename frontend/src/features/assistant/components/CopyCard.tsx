import { router } from 'expo-router';

import type { Schemas } from '@/api/types';
import { useIsOffline } from '@/api/useIsOffline';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { copyText } from '@/components/clipboard';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { showErrorToast, showToast } from '@/components/ToastHost';
import { WordingFlags } from '@/features/drafts/components/WordingFlags';
import { COPY_KINDS, DRAFT_LABEL, formatCharacterCount } from '@/features/drafts/copyKinds';
import { useCreateDraft } from '@/features/drafts/queries';

import { TONE_LABELS } from '../copyRequest';

type CopyCardProps = { turnId: string; copy: Schemas['MarketingCopy'] };

export function CopyCard({ turnId, copy }: CopyCardProps) {
  const createDraft = useCreateDraft();
  const isOffline = useIsOffline();
  const { omittedNotes } = copy;

  // The draft takes the turn's ID, so that saving again never makes a second one.
  function saveDraft(onSaved: () => void) {
    createDraft.mutate(
      { id: turnId, kind: copy.kind, text: copy.text },
      { onSuccess: onSaved, onError: (error) => showErrorToast(error) },
    );
  }

  return (
    <>
      <Row>
        <Badge label={DRAFT_LABEL} tone="success" icon="zap" />
      </Row>
      <Text selectable>{copy.text}</Text>
      <Text variant="caption" tone="muted">
        {[
          COPY_KINDS[copy.kind].label,
          TONE_LABELS[copy.tone],
          formatCharacterCount(copy.text),
        ].join(' · ')}
      </Text>
      <WordingFlags flags={copy.omittedWording} titlePrefix="Left out" />
      {omittedNotes.length > 0 && (
        <Notice
          icon="eye-off"
          title="Not used"
          message={`${omittedNotes.map((note) => `“${note}”`).join(', ')}. I only use property facts that I recognize. To include one, say “add” and its words.`}
        />
      )}
      <WordingFlags flags={copy.flags} titlePrefix="Reconsider" />
      <Row gap="sm">
        <Button
          label="Copy"
          icon="copy"
          variant="secondary"
          size="compact"
          flex
          onPress={() => copyText(copy.text)}
        />
        <Button
          label={createDraft.isSuccess ? 'Edit' : 'Save'}
          accessibilityLabel={createDraft.isSuccess ? 'Edit saved draft' : 'Save to My drafts'}
          icon={createDraft.isSuccess ? 'edit-3' : 'bookmark'}
          variant="tonal"
          size="compact"
          flex
          isLoading={createDraft.isPending}
          disabled={isOffline}
          onPress={() =>
            saveDraft(
              createDraft.isSuccess
                ? () => router.push(`/drafts/${turnId}`)
                : () => showToast({ type: 'success', message: 'Saved to My drafts' }),
            )
          }
        />
      </Row>
    </>
  );
}
