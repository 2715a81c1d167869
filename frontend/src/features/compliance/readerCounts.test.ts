import { countReaders } from './readerCounts';

test('countReaders applies both filters', () => {
  const groups = [
    { officeId: 'a', teamId: 'x', readerCount: 5, confirmedCount: 2 },
    { officeId: 'a', teamId: null, readerCount: 4, confirmedCount: 0 },
    { officeId: 'b', teamId: 'x', readerCount: 1, confirmedCount: 0 },
  ];

  expect(countReaders(groups, { officeId: 'a', teamId: 'x' }, false)).toBe(3);
});
