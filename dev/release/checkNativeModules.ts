// Runs autolinking and codegen, the steps of a native build that need no SDK.
import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {dependencies} from '../../package.json';
import {runReactNativeCli} from './reactNativeCli';

interface AutolinkingConfig {
  dependencies: Record<
    string,
    {platforms: {android: object | null; ios: object | null}}
  >;
}

function checkAutolinking(): void {
  const config: AutolinkingConfig = JSON.parse(runReactNativeCli('config'));
  const nativePackages = Object.keys(dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );
  for (const name of nativePackages) {
    const platforms = config.dependencies[name]?.platforms;
    assert(platforms?.android, `${name} is not autolinked on Android.`);
    assert(platforms.ios, `${name} is not autolinked on iOS.`);
  }
  console.log(`${nativePackages.length} native packages are autolinked.`);
}

function checkCodegen(): void {
  runReactNativeCli('codegen', '--platform=all', '--outputPath=.cache/codegen');
  console.log('Codegen succeeded for Android and iOS.');
}

checkAutolinking();
checkCodegen();
