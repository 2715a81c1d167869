interface SplitBody {
  before: string;
  passage: string;
  after: string;
}

const TABLE_DELIMITER_ROW = /^[\s|:-]+$/;

function isBlank(line: string | undefined): boolean {
  return !line?.trim();
}

/**
 * Splits Markdown around the code points from `start` to `end`, as the server counts them.
 * The passage grows to whole lines, and to a whole table, so that each part renders by itself.
 */
export function splitAtPassage(body: string, start: number, end: number): SplitBody | null {
  const codePoints = Array.from(body);
  if (!(start >= 0 && start < end && end <= codePoints.length)) {
    return null;
  }
  const getLineIndex = (offset: number) =>
    codePoints.slice(0, offset).filter((character) => character === '\n').length;
  const lines = body.split('\n');
  const passageLines = { first: getLineIndex(start), last: getLineIndex(end - 1) };

  const blockLines = { ...passageLines };
  while (!isBlank(lines[blockLines.first - 1])) {
    blockLines.first -= 1;
  }
  while (!isBlank(lines[blockLines.last + 1])) {
    blockLines.last += 1;
  }
  const isInTable = lines
    .slice(blockLines.first, blockLines.last + 1)
    .some((line) => line.includes('|') && TABLE_DELIMITER_ROW.test(line));

  const { first, last } = isInTable ? blockLines : passageLines;
  return {
    before: lines.slice(0, first).join('\n'),
    passage: lines.slice(first, last + 1).join('\n'),
    after: lines.slice(last + 1).join('\n'),
  };
}
