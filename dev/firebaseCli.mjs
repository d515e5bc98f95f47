import {spawn, spawnSync} from 'node:child_process';
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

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

export function canRunEmulators() {
  const env = loopbackEnvironment();
  return (
    spawnSync('java', ['-version']).status === 0 &&
    spawnSync('firebase', ['--version'], {env}).status === 0
  );
}

/**
 * Builds the functions, and runs one of the CLI's `emulators:` commands.
 * @param {`demo-${string}`} projectId With that prefix, no real project is used.
 * @param {string[]} args
 */
export function runEmulators(projectId, args) {
  const build = spawnSync('npm', ['run', 'build', '--workspace', 'functions'], {
    stdio: 'inherit',
  });
  if (build.status !== 0) {
    process.exit(1);
  }
  const flags = [
    '--only=auth,firestore,functions',
    `--project=${projectId}`,
    '--log-verbosity=SILENT',
  ];
  const cli = spawn('firebase', [...args, ...flags], {
    env: loopbackEnvironment(),
    stdio: 'inherit',
  });
  // Ctrl-C reaches the CLI too. Wait for it, so that its ports are free.
  const wait = () => {};
  process.on('SIGINT', wait);
  cli.on('exit', () => process.off('SIGINT', wait));
  process.on('SIGTERM', () => cli.kill('SIGTERM'));
  return cli;
}
