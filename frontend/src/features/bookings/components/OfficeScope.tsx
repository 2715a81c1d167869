import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { isAdmin, useCurrentProfile } from '@/api/session';
import type { Schemas } from '@/api/types';
import { EmptyState } from '@/components/EmptyState';
import { QueryScreen } from '@/components/QueryScreen';
import { useOffices } from '@/features/directory/groups';

import { ToolbarChip } from './ToolbarChip';

export type Office = Schemas['SpaceOffice'];

type OfficeScopeProps = {
  /** Shown until an office is known. */
  title: string;
  /** `officePicker` is null when there is no other office. */
  children: (office: Office, officePicker: ReactNode) => ReactNode;
};

/** Starts with the user's own office, which the profile gives without waiting for the list. */
export function OfficeScope({ title, children }: OfficeScopeProps) {
  const profile = useCurrentProfile();
  const officesQuery = useOffices();
  const [officeId, setOfficeId] = useState(profile.officeId);

  const offices = officesQuery.data ?? [];
  const ownOffice = profile.officeId
    ? { id: profile.officeId, name: profile.office ?? '', timeZone: profile.timeZone }
    : undefined;
  const office = offices.find(({ id }) => id === officeId) ?? ownOffice ?? offices[0];

  if (!office) {
    const addOfficeAction = {
      label: 'Add an office',
      onPress: () => router.push('/admin/offices/new'),
    };
    return (
      <QueryScreen title={title} query={officesQuery}>
        {() => (
          <EmptyState
            icon="map-pin"
            title="No offices yet"
            message="Rooms and resources belong to an office, which an admin adds first."
            action={isAdmin(profile) ? addOfficeAction : undefined}
          />
        )}
      </QueryScreen>
    );
  }

  const officePicker =
    offices.length > 1 ? (
      <ToolbarChip
        title="Office"
        icon="map-pin"
        options={offices.map(({ id, name }) => ({ value: id, label: name }))}
        value={office.id}
        onChange={setOfficeId}
      />
    ) : null;
  return children(office, officePicker);
}
