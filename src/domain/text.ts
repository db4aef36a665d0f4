import deburr from 'lodash/deburr';

/** Counts code points, so that a character outside the BMP counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Shortens the name so that the result stays within maxLength. */
export function appendSuffix(name: string, suffix: string, maxLength: number): string {
  return truncateText(name, maxLength - suffix.length).trimEnd() + suffix;
}

/** Appends " (2)", " (3)", … until the name is unused. */
export function createUniqueName(name: string, existingNames: string[], maxLength: number): string {
  let candidate = name;
  for (let copyNumber = 2; existingNames.includes(candidate); copyNumber++) {
    candidate = appendSuffix(name, ` (${copyNumber})`, maxLength);
  }
  return candidate;
}

/** True if each word of the query occurs in one of the fields, ignoring case and accents. */
export function matchesQuery(fields: string[], query: string): boolean {
  const searchableText = normalizeForSearch(fields.join(' '));
  return normalizeForSearch(query)
    .split(/\s+/)
    .every(word => searchableText.includes(word));
}

// Hyphens and apostrophes are removed, so that "sp60" matches "SP-60" and "o'b" matches "O’Brien".
function normalizeForSearch(text: string): string {
  return deburr(text.normalize('NFD'))
    .replace(/[-–'’]/g, '')
    .toLowerCase();
}
