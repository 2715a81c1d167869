export type MarkdownFormat = 'heading' | 'bold' | 'bullets' | 'steps';

export interface TextSelection {
  start: number;
  end: number;
}

const LINE_MARKER = /^(#{1,6}|[-*]|\d+\.) /;
const LINE_PREFIXES = {
  heading: () => '## ',
  bullets: () => '- ',
  steps: (lineIndex: number) => `${lineIndex + 1}. `,
};

function applyBold(text: string, { start, end }: TextSelection): string {
  const selectedText = text.slice(start, end);
  // Markdown ignores emphasis markers that have a space on their inner side.
  const boldText = selectedText.trim()
    ? selectedText.replace(selectedText.trim(), (words) => `**${words}**`)
    : `${selectedText}**bold text**`;
  return text.slice(0, start) + boldText + text.slice(end);
}

/** Makes the selection bold, or replaces the marker of each line that it touches. */
export function applyFormat(text: string, selection: TextSelection, format: MarkdownFormat) {
  if (format === 'bold') {
    return applyBold(text, selection);
  }
  const firstLineStart = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const lastLineEnd = `${text}\n`.indexOf('\n', Math.min(selection.end, text.length));
  const lines = text
    .slice(firstLineStart, lastLineEnd)
    .split('\n')
    .map((line, index) => LINE_PREFIXES[format](index) + line.replace(LINE_MARKER, ''));
  return text.slice(0, firstLineStart) + lines.join('\n') + text.slice(lastLineEnd);
}
