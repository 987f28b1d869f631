import {execFileSync} from 'node:child_process';

const CLI_PATH = 'node_modules/react-native/cli.js';

/** Runs a React Native CLI command and returns its stdout. Throws on a non-zero exit code. */
export function runReactNativeCli(...args: string[]): string {
  return execFileSync(process.execPath, [CLI_PATH, ...args], {
    encoding: 'utf8',
  });
}
