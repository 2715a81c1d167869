import type { Href } from 'expo-router';

import { isStaffOrAdmin, type Profile } from '@/api/session';
import type { IconName } from '@/components/Icon';

const DESTINATION_GROUPS = [
  'Staff',
  'Workplace',
  'Resources',
  'My work',
  'Account',
  'Insights',
  'People and places',
  'Assistant',
  'Content',
] as const;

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
export const MORE_DESTINATIONS: readonly Destination[] = [
  {
    group: 'Workplace',
    title: 'Bookings',
    subtitle: 'Rooms and equipment',
    icon: 'calendar',
    href: '/bookings',
  },
  {
    group: 'Workplace',
    title: 'Live & archive',
    subtitle: 'Streams and recordings',
    icon: 'video',
    href: '/streams',
  },
  {
    group: 'Workplace',
    title: 'Directory',
    subtitle: 'Find and call a colleague',
    icon: 'users',
    href: '/directory',
  },
  {
    group: 'Resources',
    title: 'Toolbox',
    subtitle: 'Forms, templates and links',
    icon: 'briefcase',
    href: '/toolbox',
  },
  {
    group: 'Resources',
    title: 'Knowledge',
    subtitle: 'Policies and how-to guides',
    icon: 'book',
    href: '/knowledge',
  },
  {
    group: 'Staff',
    title: 'Escalation inbox',
    subtitle: 'Questions waiting for your team',
    icon: 'inbox',
    href: '/escalations',
    isVisibleTo: isStaffOrAdmin,
  },
  {
    group: 'Staff',
    title: 'Compliance',
    subtitle: 'Licenses and must-reads',
    icon: 'shield',
    href: '/compliance',
    isVisibleTo: isStaffOrAdmin,
  },
  {
    group: 'My work',
    title: 'My drafts',
    subtitle: 'Listing, social and email copy',
    icon: 'edit-3',
    href: '/drafts',
  },
  {
    group: 'My work',
    title: 'My questions',
    subtitle: 'What you asked the staff',
    icon: 'help-circle',
    href: '/questions',
  },
  {
    group: 'My work',
    title: 'My licenses',
    subtitle: 'Licenses and E&O insurance',
    icon: 'award',
    href: '/licenses',
  },
  {
    group: 'My work',
    title: 'My record',
    subtitle: 'What you completed and confirmed',
    icon: 'clipboard',
    href: '/records/me',
  },
  {
    group: 'Account',
    title: 'Settings',
    subtitle: 'Profile, notifications and devices',
    icon: 'settings',
    href: '/settings',
  },
];

export const ADMIN_DESTINATIONS: readonly Destination[] = [
  {
    group: 'Insights',
    title: 'Analytics',
    subtitle: 'Activity, answers, training and rooms',
    icon: 'bar-chart-2',
    href: '/admin/analytics',
  },
  {
    group: 'Insights',
    title: 'Audit log',
    subtitle: 'Who changed what, and when',
    icon: 'list',
    href: '/admin/audit',
  },
  {
    group: 'People and places',
    title: 'Users',
    subtitle: 'Invite, change roles, deactivate',
    icon: 'users',
    href: '/admin/users',
  },
  {
    group: 'People and places',
    title: 'Offices and teams',
    subtitle: 'Names and time zones',
    icon: 'map-pin',
    href: '/admin/offices',
  },
  {
    group: 'People and places',
    title: 'Spaces',
    subtitle: 'Rooms, equipment and hours',
    icon: 'layout',
    href: '/admin/spaces',
  },
  {
    group: 'Assistant',
    title: 'Knowledge',
    subtitle: 'Articles and the glossary',
    icon: 'book',
    href: '/admin/knowledge',
  },
  {
    group: 'Assistant',
    title: 'AI workflows',
    subtitle: 'Who answers which topic',
    icon: 'git-branch',
    href: '/admin/workflows',
  },
  {
    group: 'Content',
    title: 'Courses',
    subtitle: 'Modules, quizzes and assignments',
    icon: 'book-open',
    href: '/admin/courses',
  },
  {
    group: 'Content',
    title: 'Streams',
    subtitle: 'Schedule, go live, publish',
    icon: 'video',
    href: '/admin/streams',
  },
  {
    group: 'Content',
    title: 'Resources',
    subtitle: 'What is in the toolbox',
    icon: 'briefcase',
    href: '/admin/resources',
  },
];

export function groupDestinations(destinations: readonly Destination[], profile: Profile) {
  const visibleDestinations = destinations.filter(
    ({ isVisibleTo }) => isVisibleTo?.(profile) ?? true,
  );
  return DESTINATION_GROUPS.map((title) => ({
    title,
    destinations: visibleDestinations.filter(({ group }) => group === title),
  })).filter((group) => group.destinations.length > 0);
}
