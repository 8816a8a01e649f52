import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { formatShareCode, parseShareCode, selectLocalAddresses } from '@/features/nearby/services/shareCode';

const CODE = {
  addresses: ['192.168.43.1', '172.20.10.1', '10.0.0.7'],
  port: 40_000,
  expiresAt: 1_800_000_000_000,
  token: randomUUID(),
  sha256: 'a'.repeat(64),
  key: 'b'.repeat(64),
};

test('a formatted code parses to the same fields', () => {
  expect(parseShareCode(formatShareCode(CODE))).toEqual(CODE);
});

test('whitespace in a pasted code is ignored', () => {
  expect(parseShareCode(` ${formatShareCode(CODE).replaceAll('/', '/\n')} `)).toEqual(CODE);
});

test.each([
  '203.0.113.9',
  '172.32.0.1',
  '10.example.com',
  '10.0.0.1@example.com',
  '010.0.0.1',
  '10.0.0.256',
  '',
])('a code that contains the address "%s" is rejected', (address) => {
  expect(parseShareCode(formatShareCode({ ...CODE, addresses: ['10.0.0.7', address] }))).toBeNull();
});

test.each([
  ['a URL', 'https://example.com/book.epub'],
  ['a truncated code', formatShareCode(CODE).slice(0, -1)],
  ['a token that is not a UUID', formatShareCode({ ...CODE, token: 'admin?reset=1' })],
])('%s is rejected', (_description, text) => {
  expect(parseShareCode(text)).toBeNull();
});

test('public and carrier addresses are not offered', () => {
  expect(selectLocalAddresses(['203.0.113.9', '100.64.0.2', '192.168.1.5'])).toEqual(['192.168.1.5']);
});
