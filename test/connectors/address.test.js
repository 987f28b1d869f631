import {expect, test} from 'vitest';
import {parseAddress} from '../../connectors/address';

test.each([
  'https://subs.example',
  'https://subs.example/',
  'https://subs.example/manifest.json',
  'https://subs.example/manifest.json#install',
  'stremio://subs.example/manifest.json',
  'subs.example',
  'HTTPS://Subs.Example',
  ' \u200e<https://subs.example/manifest.json>\n',
])('normalises %j', text => {
  expect(parseAddress(text).address).toBe('https://subs.example');
});

test('preserves a personal key byte for byte', () => {
  const address = 'https://subs.example/%7b"Key":"a%2Fb|C=="%7D';

  expect(parseAddress(`${address}/manifest.json`).address).toBe(address);
});

test('excludes a key that contains @ and : from the host', () => {
  expect(parseAddress('subs.example:8443/me@secret:99/').host).toBe(
    'subs.example:8443',
  );
});

test.each([
  'http://localhost:7000',
  'http://127.0.0.1:7000',
  'http://[::1]:7000',
])('accepts HTTP for %s', address => {
  expect(parseAddress(address).address).toBe(address);
});

test.each([
  ['', 'invalid_address'],
  ['my subtitles', 'invalid_address'],
  ['ftp://subs.example', 'invalid_address'],
  ['https://subs.example:99999', 'invalid_address'],
  ['http://localhost@subs.example', 'invalid_address'],
  ['http://subs.example', 'insecure_address'],
  ['http://127.0.0.1.subs.example', 'insecure_address'],
  ['http://subs.example/@localhost', 'insecure_address'],
  ['https://subs.example/manifest.json?key=1', 'unsupported_query'],
])('rejects "%s" with %s', (text, code) => {
  expect(() => parseAddress(text)).toThrow(expect.objectContaining({code}));
});
