import {expect, it} from 'vitest';
import {encodeSegments} from './encodeSegments.ts';

it.each([
  ['a', 160, 1],
  ['a', 161, 2],
  ['a', 306, 2],
  ['a', 307, 3],
  ['€', 80, 1],
  ['€', 81, 2],
  ['王', 70, 1],
  ['王', 71, 2],
  ['王', 135, 3],
])('encodes %s × %i as %i segments', (character, characterCount, expectedCount) => {
  expect(encodeSegments(character.repeat(characterCount)).segments).toHaveLength(expectedCount);
});

it('keeps a GSM escape sequence in one segment', () => {
  const {segments} = encodeSegments(`${'a'.repeat(152)}€${'a'.repeat(10)}`);

  expect(segments.map(segment => segment.length)).toEqual([152, 12]);
});

it('keeps a surrogate pair in one segment', () => {
  const {segments} = encodeSegments(`${'a'.repeat(66)}🚚 soon`);

  expect(new TextDecoder('utf-16be').decode(segments[1])).toBe('🚚 soon');
});
