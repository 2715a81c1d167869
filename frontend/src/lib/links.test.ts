import { splitLinks } from './links';

test.each([
  ['See https://mls.example/a?b=1.', ['https://mls.example/a?b=1']],
  ['(www.example.com) and http://b.example', ['https://www.example.com', 'http://b.example']],
  ['https://wiki.example/Lien_(law)', ['https://wiki.example/Lien_(law)']],
  ['javascript:alert(1) or https://', []],
])('finds the links of %s', (text, expected) => {
  expect(splitLinks(text).flatMap(({ url }) => url ?? [])).toEqual(expected);
});

test('keeps all of the text', () => {
  const text = 'Photos: www.example.com/1,\nthanks';

  expect(
    splitLinks(text)
      .map((segment) => segment.text)
      .join(''),
  ).toBe(text);
});
