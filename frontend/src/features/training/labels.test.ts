import { getAssignmentBadge } from './labels';

// Monday evening in Chicago, Tuesday in UTC.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T03:00:00Z') }));

test.each([
  ['2027-01-10', 'Overdue'],
  ['2027-01-11', 'Due today'],
  ['2027-01-12', 'Due tomorrow'],
  ['2027-01-15', 'Due Friday'],
  ['2027-01-18', 'Due Jan 18'],
])('labels dueDate=%s by the day in the office', (dueDate, expectedLabel) => {
  const dueAt = `${dueDate}T23:59:59-06:00`;
  const assignment = { status: 'in_progress', dueAt, dueDate, isLate: false } as const;

  expect(getAssignmentBadge(assignment, 'America/Chicago').label).toBe(expectedLabel);
});
