import { splitMatches } from './wordSearch';

test('highlights whole words by their prefix', () => {
  expect(splitMatches('At the Café, (cafeteria).', 'cafe')).toEqual([
    { text: 'At the ', isMatch: false },
    { text: 'Café', isMatch: true },
    { text: ', (', isMatch: false },
    { text: 'cafeteria', isMatch: true },
    { text: ').', isMatch: false },
  ]);
});
