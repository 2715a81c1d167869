import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from '@/components/Button';
import { finishForm } from '@/components/finishForm';
import { FormScreen } from '@/components/FormScreen';
import { Notice } from '@/components/Notice';
import { QueryFormLoader } from '@/components/QueryFormLoader';
import { showErrorToast } from '@/components/ToastHost';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { useSaveStatus } from '@/components/useSaveStatus';

import { AffectedBookingsSheet } from '../components/AffectedBookingsSheet';
import { SpaceFields } from '../components/SpaceFields';
import { SPACE_ERROR_MESSAGES } from '../errorMessages';
import { useSpaceForm } from '../spaceForm';
import {
  usePreviewAffectedBookings,
  useSpace,
  useUpdateSpace,
  type AffectedBookings,
  type SpaceChanges,
  type SpaceDetail,
} from '../spaceQueries';

export function EditSpaceScreen() {
  const query = useSpace(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryFormLoader title="Edit space" query={query}>
      {(space) => <SpaceEditor space={space} />}
    </QueryFormLoader>
  );
}

function showError(error: Error) {
  showErrorToast(error, SPACE_ERROR_MESSAGES);
}

function SpaceEditor({ space }: { space: SpaceDetail }) {
  const spaceForm = useSpaceForm(space.officeId, space);
  const { isDirty } = useFormState({ control: spaceForm.form.control });
  const previewBookings = usePreviewAffectedBookings(space.id);
  const updateSpace = useUpdateSpace(space.id);
  const [review, setReview] = useState<{ changes: SpaceChanges; bookings: AffectedBookings }>();
  const isSavedRef = useRef(false);
  const isPending = previewBookings.isPending || updateSpace.isPending;

  // FormScreen's own guard ends at submit, but closing the review leaves the input unsaved.
  const getSaveStatus = useSaveStatus(updateSpace);
  useDiscardGuard(isDirty, () => (isSavedRef.current ? 'saved' : getSaveStatus()));

  function saveChanges(changes: SpaceChanges, affectedBookingCount: number) {
    setReview(undefined);
    updateSpace.mutate(
      { ...changes, affectedBookingCount },
      {
        onSuccess: ({ name, active }) => {
          isSavedRef.current = true;
          finishForm(`${name} ${active ? 'saved' : 'archived'}`);
        },
        onError: changes.active ? undefined : showError,
      },
    );
  }

  function reviewChanges(changes: SpaceChanges) {
    previewBookings.mutate(changes, {
      onSuccess: (bookings) => {
        if (changes.active && bookings.totalCount === 0) {
          saveChanges(changes, 0);
        } else {
          setReview({ changes, bookings });
        }
      },
      onError: showError,
    });
  }

  return (
    <FormScreen
      title="Edit space"
      subtitle={space.office.name}
      form={spaceForm.form}
      mutation={{ isPending, error: updateSpace.error }}
      errorMessages={SPACE_ERROR_MESSAGES}
      hasDiscardGuard={false}
      submitLabel={space.active ? 'Save' : 'Restore space'}
      onSubmit={(values) => reviewChanges({ ...values, active: true })}
    >
      {!space.active && (
        <Notice icon="archive" message="This space is archived. Restore it to take bookings." />
      )}
      <SpaceFields {...spaceForm} />
      {space.active && (
        <Button
          label="Archive space"
          icon="archive"
          variant="destructive"
          disabled={isPending}
          onPress={() => reviewChanges({ active: false })}
          requiresConnection
        />
      )}
      {review && (
        <AffectedBookingsSheet
          space={space}
          bookings={review.bookings}
          isArchiving={!review.changes.active}
          onConfirm={() => saveChanges(review.changes, review.bookings.totalCount)}
          onClose={() => setReview(undefined)}
        />
      )}
    </FormScreen>
  );
}
