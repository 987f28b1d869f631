// Builds the Android and iOS release bundles under dist/ and compiles them to Hermes bytecode.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import prettyBytes from 'pretty-bytes';
import {findDevelopmentModules} from './findDevelopmentModules';
import {HERMES_COMPILER_PATH} from './hermesPaths';
import {runReactNativeCli} from './reactNativeCli';

function assertNoDevelopmentModules(sourceMapPath: string): void {
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const modulePaths = findDevelopmentModules(sourceMap.sources);
  if (modulePaths.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development modules: ${modulePaths.join(', ')}.`,
    );
  }
}

function buildBundle(platform: 'android' | 'ios'): void {
  const outputDirectory = `dist/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  runReactNativeCli(
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  );
  assertNoDevelopmentModules(sourceMapPath);

  execFileSync(HERMES_COMPILER_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  console.log(`${bytecodePath}: ${prettyBytes(statSync(bytecodePath).size)}`);
}

buildBundle('android');
buildBundle('ios');
