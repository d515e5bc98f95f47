// Runs a command while the Auth, Firestore and Functions emulators are up:
//
//   node dev/emulators.mjs [--optional] <command> [arguments]
//
// With --optional the command also runs where the Firebase CLI is missing. It
// can tell by FIRESTORE_EMULATOR_HOST, which is set only while they are up.
import {spawn, spawnSync} from 'node:child_process';
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

/** The emulators never look for a real project whose id starts with "demo-". */
const PROJECT_ID = 'demo-spareroll';

/** Stops the CLI and the Admin SDK from calling anything but this computer. */
function loopbackEnvironment() {
  const configHome = path.resolve('build/emulators');
  const store = path.join(configHome, 'configstore');
  mkdirSync(store, {recursive: true});
  writeFileSync(
    path.join(store, 'firebase-tools.json'),
    JSON.stringify({usage: false, motd: {fetched: Date.now()}}),
  );
  return {
    ...process.env,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    XDG_CONFIG_HOME: configHome,
  };
}

function runToEnd([program, ...args], env) {
  const child = spawn(program, args, {env, stdio: 'inherit'});
  // Ctrl-C reaches the child too. Wait for it, so that its ports are free.
  process.on('SIGINT', () => {});
  process.on('SIGTERM', () => child.kill('SIGTERM'));
  child.on('exit', code => process.exit(code ?? 1));
}

function runWithEmulators(command, env) {
  const build = spawnSync('npm', ['run', 'build', '--workspace', 'functions'], {
    stdio: 'inherit',
  });
  if (build.status !== 0) {
    process.exit(1);
  }
  const script = command
    .map(word => `'${word.replaceAll("'", "'\\''")}'`)
    .join(' ');
  const flags = ['--only=auth,firestore,functions', `--project=${PROJECT_ID}`];
  runToEnd(
    ['firebase', 'emulators:exec', ...flags, '--log-verbosity=SILENT', script],
    env,
  );
}

const isOptional = process.argv[2] === '--optional';
const command = process.argv.slice(isOptional ? 3 : 2);
const env = loopbackEnvironment();

if (spawnSync('firebase', ['--version'], {env}).status === 0) {
  runWithEmulators(command, env);
} else if (isOptional) {
  console.warn('The Firebase CLI was not found, so sharing is off.');
  runToEnd(command, process.env);
} else {
  console.error('This needs the Firebase CLI and Java. See the README.');
  process.exit(1);
}
