/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’]/g, '')
    .replace(/đ/g, 'd');
}

/** Returns true if `text` contains every word of `query`, ignoring case, accents and apostrophes. */
export function matchesSearch(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
}

/** Returns the first letters of the first two words of `name`. */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap(word => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}
