import { applyFormat } from './markdownFormats';
import { splitAtPassage } from './passages';

function splitAtText(body: string, text: string) {
  const start = Array.from(body.slice(0, body.indexOf(text))).length;
  return splitAtPassage(body, start, start + Array.from(text).length);
}

describe('splitAtPassage', () => {
  test('grows the passage to whole lines', () => {
    expect(splitAtText('## Fees\nOne. **Two. Three.**\n\nFour.', 'Three')).toEqual({
      before: '## Fees',
      passage: 'One. **Two. Three.**',
      after: '\nFour.',
    });
  });

  test('counts an emoji as one character', () => {
    expect(splitAtText('🏠🏠🏠🏠\nA\nB', 'B')?.passage).toBe('B');
  });

  test('keeps a table whole', () => {
    const table = '| Plan | Split |\n| --- | --- |\n| New | 70 |\n| Top | 85 |';

    expect(splitAtText(`Plans\n\n${table}\n\nEnd`, '| Top')?.passage).toBe(table);
  });

  test.each([
    [NaN, NaN],
    [-1, 2],
    [2, 2],
    [0, 99],
  ])('returns null for start=%d, end=%d', (start, end) => {
    expect(splitAtPassage('Short', start, end)).toBeNull();
  });
});

describe('applyFormat', () => {
  test('keeps spaces outside the bold markers', () => {
    expect(applyFormat('Pay $& now', { start: 4, end: 7 }, 'bold')).toBe('Pay **$&** now');
  });

  test('numbers the selected lines in place of their bullets', () => {
    expect(applyFormat('Intro\n- a\n- b\nEnd', { start: 8, end: 12 }, 'steps')).toBe(
      'Intro\n1. a\n2. b\nEnd',
    );
  });

  test('turns the line of the caret into a heading', () => {
    expect(applyFormat('One\nTwo', { start: 7, end: 7 }, 'heading')).toBe('One\n## Two');
  });
});
