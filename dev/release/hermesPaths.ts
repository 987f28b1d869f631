const BINARY_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const BINARY_DIRECTORY = BINARY_DIRECTORIES[process.platform] ?? 'linux64-bin';

/** The bytecode compiler that React Native's release builds use. */
export const HERMES_COMPILER_PATH = `node_modules/hermes-compiler/hermesc/${BINARY_DIRECTORY}/hermesc`;

/** A standalone Hermes VM, older than the one in React Native. */
export const HERMES_VM_PATH = `node_modules/hermes-engine-cli/${BINARY_DIRECTORY}/hermes`;
