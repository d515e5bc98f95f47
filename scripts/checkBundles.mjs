// Checks that the bundles from bundle.mjs hold only what should ship.
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {isAbsolute, relative} from 'node:path';
import {describe, it} from 'node:test';

const APP_FILE = /^(index\.js$|App\.tsx$|app\.json$|src\/)/;
const WEB_PACKAGE =
  /^node_modules\/(react-dom|react-native-web|canvaskit-wasm)\//;
const EMULATOR_TRACE =
  /\bdemo-|localhost|127\.0\.0\.1|10\.0\.2\.2|connect\w+Emulator/;

function filesInBundle(platform) {
  const map = JSON.parse(
    readFileSync(`build/${platform}/index.bundle.map`, 'utf8'),
  );
  // Sources with no absolute path are Metro's own start-up code.
  return map.sources.flatMap((source, index) =>
    isAbsolute(source)
      ? {path: relative('.', source), text: map.sourcesContent[index]}
      : [],
  );
}

function assertNone(files) {
  assert.deepEqual(
    files.map(file => file.path),
    [],
  );
}

for (const platform of ['android', 'ios']) {
  describe(`the ${platform} bundle`, () => {
    const files = filesInBundle(platform);
    const ours = files.filter(({path}) => !path.startsWith('node_modules/'));

    it('holds the app', () => {
      assert.ok(ours.some(({path}) => path === 'App.tsx'));
    });

    it('holds nothing from dev/, test/ or other tooling', () => {
      assertNone(ours.filter(({path}) => !APP_FILE.test(path)));
    });

    it('holds no package of the browser preview', () => {
      assertNone(files.filter(({path}) => WEB_PACKAGE.test(path)));
    });

    it('holds no emulator address or demo project id', () => {
      assertNone(ours.filter(({text}) => EMULATOR_TRACE.test(text)));
    });
  });
}
