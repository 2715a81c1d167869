import { useState } from 'react';

import type { Schemas } from '@/api/types';
import { useIsOffline } from '@/api/useIsOffline';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/DialogProvider';
import { OfflineHint } from '@/components/OfflineHint';
import { navigateBack } from '@/components/PageHeader';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { showErrorToast, showToast } from '@/components/ToastHost';

import { ESCALATION_ERROR_MESSAGES } from '../errorMessages';
import { useReassign, useResolve, type EscalationDetail } from '../queries';
import { ReassignOptions } from './ReassignOptions';

function showFailure(error: unknown) {
  showErrorToast(error, ESCALATION_ERROR_MESSAGES);
}

/** A success can unmount this component, which would drop the callbacks of `mutate`. */
export function HandlerActions({ escalation }: { escalation: EscalationDetail }) {
  const resolve = useResolve(escalation.id);
  const reassign = useReassign(escalation.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const confirm = useConfirm();
  const isOffline = useIsOffline();
  const isOpen = escalation.status === 'open';

  function confirmResolvingUnanswered() {
    return confirm({
      title: 'Resolve without a reply?',
      message: `${escalation.requester.name} will be told that the question is resolved.`,
      confirmLabel: 'Resolve',
    });
  }

  async function resolveEscalation() {
    if (!isOpen || (await confirmResolvingUnanswered())) {
      await resolve.mutateAsync();
      showToast({ type: 'success', message: 'Question resolved' });
    }
  }

  async function reassignEscalation(target: Schemas['ReassignEscalationRequest']) {
    setIsSheetOpen(false);
    const { assignee, canHandle } = await reassign.mutateAsync(target);
    showToast({ type: 'success', message: `Reassigned to ${assignee?.name}` });
    if (!canHandle) {
      navigateBack();
    }
  }

  return (
    <>
      <Row gap="sm">
        <Button
          label="Resolve"
          icon="check"
          variant="tonal"
          size="compact"
          flex
          isLoading={resolve.isPending}
          disabled={isOffline}
          onPress={() => void resolveEscalation().catch(showFailure)}
        />
        {isOpen && (
          <Button
            label="Reassign"
            icon="corner-up-right"
            variant="secondary"
            size="compact"
            flex
            isLoading={reassign.isPending}
            disabled={isOffline}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Row>
      {!isOpen && <OfflineHint />}
      <Sheet title="Reassign to" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} isTall>
        <ReassignOptions
          escalation={escalation}
          onSelect={(target) => void reassignEscalation(target).catch(showFailure)}
        />
      </Sheet>
    </>
  );
}
