import { z } from 'zod';

import { isStaffOrAdmin, type Profile } from '@/api/session';
import { normalizeText } from '@/lib/text';

/** The value of a person field. A Profile and a PersonSummary both fit. */
export const personSchema = z.object({
  id: z.string(),
  name: z.string(),
  photoUrl: z.string().nullable(),
});

export type Person = z.infer<typeof personSchema>;

export interface PeopleFilters {
  officeId?: string;
  teamId?: string;
  role?: Profile['role'];
  /** Staff and admins. */
  staffOnly?: boolean;
  /** False lists deactivated people instead, for staff and admins. */
  active?: boolean;
}

interface IndexedProfile {
  profile: Profile;
  searchText: string;
}

export function describeProfile({ title, team, office }: Profile): string {
  return [title || team, office].filter(Boolean).join(' · ');
}

/** Keeps the digits, and dials an extension after a pause. */
export function getPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/ext|x/i, ',').replace(/[^\d+,]/g, '')}`;
}

export function getEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

export function indexProfiles(profiles: readonly Profile[]): IndexedProfile[] {
  return profiles
    .map((profile) => ({
      profile,
      searchText: normalizeText(
        [profile.name, profile.title, profile.team, profile.office].join(' '),
      ),
    }))
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));
}

function matchesFilters(profile: Profile, filters: PeopleFilters): boolean {
  const { officeId, teamId, role, staffOnly, active = true } = filters;
  return (
    profile.active === active &&
    (!officeId || profile.officeId === officeId) &&
    (!teamId || profile.teamId === teamId) &&
    (!role || profile.role === role) &&
    (!staffOnly || isStaffOrAdmin(profile))
  );
}

/** The offline counterpart of `GET /profiles`: every word must occur in some field. */
export function searchProfiles(
  index: readonly IndexedProfile[],
  query: string,
  filters: PeopleFilters = {},
): Profile[] {
  const words = normalizeText(query).split(/\s+/);
  return index
    .filter(
      ({ profile, searchText }) =>
        matchesFilters(profile, filters) &&
        words.every((word) => (word.includes('@') ? profile.email : searchText).includes(word)),
    )
    .map(({ profile }) => profile);
}
