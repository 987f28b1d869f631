import {expect, test} from 'vitest';
import {resolveResponseUrl} from '../../connectors/addon/resolveResponseUrl';

const REMOTE_ADDRESS = 'https://subs.example/key';
const LOOPBACK_ADDRESS = 'http://localhost:7000';
const FILE_URL = 'https://files.example/a%20b.srt?id=1&key=2';
const PLAYER_PROXY = 'http://127.0.0.1:11470/subtitles.vtt?from=';

test('returns an HTTPS URL unchanged', () => {
  expect(resolveResponseUrl(FILE_URL, REMOTE_ADDRESS)).toBe(FILE_URL);
});

test("upgrades an HTTP URL on the add-on's own host", () => {
  expect(resolveResponseUrl('http://subs.example/1.srt', REMOTE_ADDRESS)).toBe(
    'https://subs.example/1.srt',
  );
});

test.each([FILE_URL, encodeURIComponent(FILE_URL)])(
  'unwraps the player proxy around %s',
  innerUrl => {
    expect(resolveResponseUrl(PLAYER_PROXY + innerUrl, REMOTE_ADDRESS)).toBe(
      FILE_URL,
    );
  },
);

test('rejects the player proxy port even for a loopback add-on', () => {
  expect(
    resolveResponseUrl('http://localhost:11470/abc/3', LOOPBACK_ADDRESS),
  ).toBeUndefined();
});

test('accepts a loopback URL from a loopback add-on', () => {
  const url = 'http://127.0.0.1:7001/1.srt';

  expect(resolveResponseUrl(url, LOOPBACK_ADDRESS)).toBe(url);
});

test.each([
  'http://files.example/1.srt',
  'file:///data/1.srt',
  '/1.srt',
  'http://127.0.0.1:7000/1.srt',
  'https://LOCALHOST./1.srt',
  'https://app.localhost/1.srt',
  'https://127.1/1.srt',
  'https://2130706433/1.srt',
  'https://0x7f.0.0.1/1.srt',
  'https://0.0.0.0/1.srt',
  'https://[::ffff:7f00:1]/1.srt',
  'https://files.example@localhost/1.srt',
  `${PLAYER_PROXY}http://localhost:7000/1.srt`,
])('rejects %s from a remote add-on', url => {
  expect(resolveResponseUrl(url, REMOTE_ADDRESS)).toBeUndefined();
});
