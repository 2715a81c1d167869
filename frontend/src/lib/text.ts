// Letters that Unicode does not decompose, spelled as PostgreSQL's unaccent spells them.
const ASCII_SPELLINGS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  '’': "'",
};

/** Lower-cases `text` and removes its accents, to search it as the server does. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, (character) => ASCII_SPELLINGS[character] ?? character);
}

/** "1 module" or "1,200 modules" */
export function formatCount(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? noun : pluralNoun}`;
}

export function formatPeopleCount(count: number): string {
  return formatCount(count, 'person', 'people');
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
