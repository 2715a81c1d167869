import { router } from 'expo-router';

import { isStaffOrAdmin, useCurrentProfile } from '@/api/session';
import { Button } from '@/components/Button';
import { Column } from '@/components/Column';
import { useConfirm } from '@/components/DialogProvider';
import { playHaptic } from '@/components/haptics';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/ToastHost';
import { formatClockTime, formatShortDate } from '@/lib/dates';

import {
  useConfirmReading,
  useRenewRequest,
  type MustReadCallbacks,
  type MustReadState,
} from '../queries';

interface MustReadPanelProps extends MustReadCallbacks {
  /** The post or article on screen. */
  subject: { id: string; revision: number };
  state: MustReadState;
  /** True for the author and for admins. */
  canRenew: boolean;
}

export function MustReadPanel({ subject, state, canRenew, ...callbacks }: MustReadPanelProps) {
  const isStaff = isStaffOrAdmin(useCurrentProfile());
  const confirm = useConfirm();
  const confirmReading = useConfirmReading(subject.id, subject.revision, callbacks);
  const renewRequest = useRenewRequest(subject.id, callbacks);
  const { confirmedAt, isRequester, requiredRevision } = state;
  const reportAction = isStaff
    ? { label: 'Who read it', onPress: () => router.push(`/compliance/must-reads/${subject.id}`) }
    : undefined;

  async function confirmRenewal() {
    const isConfirmed = await confirm({
      title: 'Ask everyone again?',
      message:
        'They are notified to confirm the edited version. Earlier confirmations stay on record.',
      confirmLabel: 'Ask again',
    });
    if (isConfirmed) {
      renewRequest.mutate(undefined, {
        onSuccess: () => showToast({ type: 'success', message: 'Everyone was asked again' }),
      });
    }
  }

  return (
    <Column gap="sm">
      {confirmedAt && (
        <Notice
          tone="success"
          message={`You confirmed on ${formatShortDate(confirmedAt)} at ${formatClockTime(confirmedAt)}`}
          action={reportAction}
        />
      )}
      {!confirmedAt && (isRequester || isStaff) && (
        <Notice icon="check-square" message="Everyone must confirm" action={reportAction} />
      )}
      {!confirmedAt && !isRequester && (
        <Button
          label="I have read this"
          icon="check"
          variant="tonal"
          size="compact"
          isLoading={confirmReading.isPending}
          requiresConnection
          onPress={() =>
            confirmReading.mutate(undefined, { onSuccess: () => playHaptic('success') })
          }
        />
      )}
      {canRenew && subject.revision > requiredRevision && (
        <Button
          label="Edited: ask everyone again"
          icon="repeat"
          variant="secondary"
          size="compact"
          isLoading={renewRequest.isPending}
          requiresConnection
          onPress={() => void confirmRenewal()}
        />
      )}
    </Column>
  );
}
