// Builds what each store app would run: a Metro release bundle, compiled to
// Hermes bytecode. It needs neither Xcode nor the Android SDK.
import {execFileSync} from 'node:child_process';
import {mkdirSync, rmSync} from 'node:fs';

const HERMESC = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
}[process.platform];

function run(command, args) {
  execFileSync(command, args, {stdio: 'inherit'});
}

for (const platform of ['android', 'ios']) {
  const folder = `build/${platform}`;
  const bundle = `${folder}/index.bundle`;
  rmSync(folder, {recursive: true, force: true});
  mkdirSync(folder, {recursive: true});

  run('react-native', [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // As in the native builds, which leave the optimising to Hermes.
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${folder}`,
  ]);
  run(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${folder}/index.hbc`,
    bundle,
  ]);
}
