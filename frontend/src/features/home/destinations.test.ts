import { isStaffOrAdmin } from '@/api/session';
import { createProfile } from '@/testing/createProfile';

import { groupDestinations, type Destination } from './destinations';

const commonFields = { subtitle: '', icon: 'grid', href: '/' } as const;
const destinations: Destination[] = [
  { ...commonFields, group: 'Account', title: 'Settings' },
  { ...commonFields, group: 'Staff', title: 'Escalation inbox', isVisibleTo: isStaffOrAdmin },
];

test('orders the groups regardless of the order of the destinations', () => {
  const groups = groupDestinations(destinations, createProfile({ role: 'staff' }));

  expect(groups.map(({ title }) => title)).toEqual(['Staff', 'Account']);
});

test('omits a group whose destinations the user may not open', () => {
  const groups = groupDestinations(destinations, createProfile({ role: 'agent' }));

  expect(groups.map(({ title }) => title)).toEqual(['Account']);
});
