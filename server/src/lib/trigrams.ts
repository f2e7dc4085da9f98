import {range, uniq} from 'es-toolkit';

export const TRIGRAM_LENGTH = 3;

export function listTrigrams(text: string): string[] {
  const startIndexes = range(text.length - TRIGRAM_LENGTH + 1);
  return uniq(startIndexes.map(index => text.slice(index, index + TRIGRAM_LENGTH)));
}
