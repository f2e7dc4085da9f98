import {expect, it} from 'vitest';
import {abnSchema, bankAccountSchema, bsbSchema, maskDigits, tfnSchema} from './accountNumbers.ts';

const schemas = {tfn: tfnSchema, abn: abnSchema, bsb: bsbSchema, account: bankAccountSchema};

it.each([
  ['tfn', '123 456 782', '123456782'],
  ['tfn', ' 123-456-782 ', '123456782'],
  ['tfn', '\u202d123\u00a0456\u00a0782\u202c', '123456782'],
  ['abn', '51 824 753 556', '51824753556'],
  ['bsb', '062-000', '062000'],
  ['bsb', '062–000', '062000'],
  ['account', '00123', '00123'],
  ['account', '0012 345 678', '0012345678'],
] as const)('reads the %s "%s" as %s', (name, text, expectedDigits) => {
  expect(schemas[name].parse(text)).toBe(expectedDigits);
});

it.each([
  ['tfn', '123 456 789'],
  ['tfn', '123 456 7820'],
  ['tfn', '••••••782'],
  ['abn', '51 824 753 557'],
  ['abn', '51 824 753'],
  ['bsb', '62000'],
  ['bsb', 'O62000'],
  ['account', '1234'],
  ['account', '12345678901'],
] as const)('refuses the %s "%s"', (name, text) => {
  expect(schemas[name].safeParse(text).success).toBe(false);
});

it.each([
  ['123456782', '••••••782'],
  ['12345', '•••45'],
])('masks %s as %s', (digits, expectedText) => {
  expect(maskDigits(digits)).toBe(expectedText);
});
