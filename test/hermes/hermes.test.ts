import {execFileSync} from 'node:child_process';
import {mkdirSync} from 'node:fs';
import {beforeAll, describe, expect, test} from 'vitest';
import {HERMES_VM_PATH} from '../../dev/release/hermesPaths';
import {runReactNativeCli} from '../../dev/release/reactNativeCli';
import {SCENARIOS} from './scenarios';

const OUTPUT_DIRECTORY = '.cache/hermes';
const BUNDLE_PATH = `${OUTPUT_DIRECTORY}/scenarios.bundle`;
const BUNDLE_TIMEOUT_MS = 300_000;

// hermes-engine-cli has an Arm binary only for macOS.
const HAS_BINARY = process.arch === 'x64' || process.platform === 'darwin';

describe.runIf(HAS_BINARY)('Hermes', () => {
  let outcomes;

  beforeAll(() => {
    mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
    runReactNativeCli(
      'bundle',
      '--entry-file=test/hermes/entry.ts',
      '--platform=android',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${BUNDLE_PATH}`,
      `--assets-dest=${OUTPUT_DIRECTORY}`,
    );
    outcomes = JSON.parse(
      execFileSync(HERMES_VM_PATH, ['-w', BUNDLE_PATH], {encoding: 'utf8'}),
    );
  }, BUNDLE_TIMEOUT_MS);

  test.each(SCENARIOS)('$name', ({name, expected}) => {
    expect(outcomes[name]).toEqual({actual: expected});
  });
});
