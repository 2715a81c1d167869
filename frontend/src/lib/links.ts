type TextSegment = { text: string; url?: string };

// Parentheses count only in pairs, and closing punctuation belongs to the sentence.
const LINK_PATTERN =
  /\b((?:https?:\/\/|www\.)(?:[^\s<>()]|\([^\s<>()]*\))*(?:[^\s<>().,;:!?'"’”\]]|\([^\s<>()]*\)))/i;

/** Splits plain `text` at its web links. A link's segment has a `url`. */
export function splitLinks(text: string): TextSegment[] {
  // `split` puts each captured link at an odd index.
  return text
    .split(LINK_PATTERN)
    .map((part, index) =>
      index % 2 === 0 ? { text: part } : { text: part, url: part.replace(/^www\./i, 'https://$&') },
    );
}
