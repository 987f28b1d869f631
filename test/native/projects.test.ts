import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {name as appName} from '../../app.json';
import {dependencies} from '../../package.json';

const ONNX_VERSION = dependencies['onnxruntime-react-native'];
const FONT_FILES = readdirSync('src/assets/fonts').filter(name =>
  name.endsWith('.ttf'),
);

function readText(path) {
  return readFileSync(path, 'utf8');
}

test('Android pins ONNX Runtime to the version of its binding', () => {
  expect(
    readText('node_modules/onnxruntime-react-native/android/build.gradle'),
  ).toContain(`onnxruntime-android:${ONNX_VERSION}@aar`);
});

test('iOS pins ONNX Runtime to the version of its binding', () => {
  expect(readText('ios/Podfile')).toContain(
    `pod 'onnxruntime-c', '${ONNX_VERSION}'`,
  );
});

test.each([
  'android/app/src/main/java/app/cuelight/MainActivity.kt',
  'ios/Cuelight/AppDelegate.swift',
])('%s starts the registered component', path => {
  expect(readText(path)).toContain(`"${appName}"`);
});

test('the entry file of iOS debug builds exists', () => {
  const project = readText('ios/Cuelight.xcodeproj/project.pbxproj');
  const [, entryPath] = project.match(/ENTRY_FILE = (.+);/);
  expect(existsSync(entryPath)).toBe(true);
});

test.each(FONT_FILES)('iOS registers the font %s', fileName => {
  expect(readText('ios/Cuelight/Info.plist')).toContain(
    `<string>fonts/${fileName}</string>`,
  );
});
