import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {strToU8, zipSync} from 'fflate';
import {afterAll, expect, test} from 'vitest';
import {BOM, createSrt} from '../subtitles/samples';

const directory = mkdtempSync(join(tmpdir(), 'cuelight-cli-'));

afterAll(() => rmSync(directory, {recursive: true}));

function runCommand(command, content, ...options) {
  const path = join(directory, 'input');
  writeFileSync(path, content);
  const args = [
    '--import',
    'tsx',
    'dev/cli/subtitle.ts',
    command,
    path,
    ...options,
  ];
  return spawnSync(process.execPath, args, {encoding: 'utf8'});
}

test('read prints the preview text as JSON', () => {
  const {stdout} = runCommand(
    'read',
    createSrt('<i>.שלום</i>'),
    '--lang',
    'heb',
  );
  expect(JSON.parse(stdout)).toEqual({
    format: 'srt',
    cues: [{startMs: 0, endMs: 1900, text: 'שלום.'}],
  });
});

test('translate prints the translated file', () => {
  const {stdout} = runCommand(
    'translate',
    createSrt('Ahoy.'),
    '--from=en',
    '--to=French',
  );
  expect(stdout).toBe(BOM + createSrt('[fr] Ahoy.'));
});

test('a refusal prints the user message and exits with 1', () => {
  expect(runCommand('read', '<html></html>')).toMatchObject({
    status: 1,
    stderr:
      'The source sent a web page instead of subtitles. Try another one.\n',
  });
});

test('an archive with several subtitles lists them and exits with 1', () => {
  const bytes = strToU8(createSrt('Ahoy.'));
  expect(
    runCommand('read', zipSync({'a.srt': bytes, 'b.srt': bytes})),
  ).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('a.srt\n  b.srt'),
  });
});

test('an unknown language prints the usage and exits with 2', () => {
  expect(runCommand('translate', '', '--from=en', '--to=zzzz')).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('Usage:'),
  });
});
