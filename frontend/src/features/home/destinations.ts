import type { Href } from 'expo-router';

import type { Profile } from '@/api/session';
import type { IconName } from '@/components/Icon';

const DESTINATION_GROUPS = ['Workplace', 'Resources', 'My work', 'Staff', 'Account'] as const;

export type Destination = {
  group: (typeof DESTINATION_GROUPS)[number];
  title: string;
  subtitle: string;
  icon: IconName;
  href: Href;
  /** Defaults to everyone. */
  isVisibleTo?: (profile: Profile) => boolean;
};

/** The rows of the More tab, in display order within each group. */
export const DESTINATIONS: readonly Destination[] = [];

export function groupDestinations(destinations: readonly Destination[], profile: Profile) {
  const visibleDestinations = destinations.filter(
    ({ isVisibleTo }) => isVisibleTo?.(profile) ?? true,
  );
  return DESTINATION_GROUPS.map((title) => ({
    title,
    destinations: visibleDestinations.filter(({ group }) => group === title),
  })).filter((group) => group.destinations.length > 0);
}
