import {smsErrors} from './errors.ts';

/** Phone keyboards insert typographic punctuation, which would cut a segment from 160 characters to 70. */
function simplifyPunctuation(text: string): string {
  return text
    .replaceAll(/[‘’]/g, "'")
    .replaceAll(/[“”]/g, '"')
    .replaceAll(/[–—]/g, '-')
    .replaceAll('…', '...')
    .replaceAll('\u00A0', ' ');
}

const PLACEHOLDER_PATTERN = /\{+\s*([^{}]*?)\s*\}+/g;

export function hasPlaceholder(template: string, name: string): boolean {
  return [...template.matchAll(PLACEHOLDER_PATTERN)].some(
    match => match[1]?.toLowerCase() === name,
  );
}

/** Replaces each placeholder, in any letter case, with its entry in `values`. Throws 422 for an unknown one. */
export function renderTemplate(template: string, values: Record<string, string>): string {
  const valuesByName = new Map(Object.entries(values));
  const text = template.replaceAll(PLACEHOLDER_PATTERN, (placeholder, name: string) => {
    const value = valuesByName.get(name.toLowerCase());
    if (value === undefined) {
      throw smsErrors.create(
        'unknown_placeholder',
        `Placeholder ${placeholder} is not one of ${Object.keys(values).join(', ')}`,
        {field: 'body'},
      );
    }
    return value;
  });
  return simplifyPunctuation(text);
}
