// Runs the steps of a native build that need neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync, rmSync} from 'node:fs';
import {describe, it} from 'node:test';

const ML_KIT_SCANNER = 'react-native-vision-camera-barcode-scanner';

const readText = path => readFileSync(path, 'utf8');
const readJson = path => JSON.parse(readText(path));
const run = (command, args) => execFileSync(command, args, {encoding: 'utf8'});

const nativeLibraries = Object.keys(
  readJson('package.json').dependencies,
).filter(name => readdirSync(`node_modules/${name}`).includes('android'));

describe('autolinking', () => {
  const {project, dependencies} = JSON.parse(run('react-native', ['config']));
  const unlinkedOn = platform =>
    nativeLibraries.filter(name => !dependencies[name]?.platforms[platform]);

  it('finds the Android app', () => {
    assert.equal(project.android.packageName, 'app.spareroll');
  });

  it('finds the iOS app', () => {
    assert.match(project.ios.xcodeProject.name, /^Spareroll\./);
  });

  it('links every native library on Android', () => {
    assert.deepEqual(unlinkedOn('android'), []);
  });

  it('links every native library but ML Kit on iOS', () => {
    assert.deepEqual(unlinkedOn('ios'), [ML_KIT_SCANNER]);
  });
});

describe('codegen', () => {
  const specs = nativeLibraries.flatMap(
    name =>
      readJson(`node_modules/${name}/package.json`).codegenConfig?.name ?? [],
  );

  for (const platform of ['android', 'ios']) {
    it(`generates ${platform} code for every library with a spec`, () => {
      const folder = `build/codegen/${platform}`;
      rmSync(folder, {recursive: true, force: true});
      run('react-native', [
        'codegen',
        `--platform=${platform}`,
        `--outputPath=${folder}`,
      ]);

      const files = readdirSync(folder, {recursive: true});
      const missing = specs.filter(
        spec => !files.some(file => file.includes(spec)),
      );
      assert.deepEqual(missing, []);
    });
  }
});

describe('the Xcode project', () => {
  const project = readText('ios/Spareroll.xcodeproj/project.pbxproj');
  const infoPlist = readText('ios/Spareroll/Info.plist');

  it('has the version of app.json', () => {
    const versions = new Set(project.match(/(?<=MARKETING_VERSION = )[^;]+/g));
    assert.deepEqual([...versions], [readJson('app.json').version]);
  });

  it('copies and registers every font in src/assets', () => {
    const fonts = readdirSync('src/assets/fonts').filter(file =>
      file.endsWith('.ttf'),
    );
    const isSetUp = font =>
      project.includes(`${font} in Resources`) && infoPlist.includes(font);
    assert.deepEqual(fonts.filter(isSetUp), fonts);
  });
});
