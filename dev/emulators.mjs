// Runs a command while the Auth, Firestore and Functions emulators are up:
//
//   node dev/emulators.mjs <command> [arguments]
import {canRunEmulators, runEmulators} from './firebaseCli.mjs';

if (!canRunEmulators()) {
  console.error('This needs the Firebase CLI and Java. See the README.');
  process.exit(1);
}

const script = process.argv
  .slice(2)
  .map(word => `'${word.replaceAll("'", "'\\''")}'`)
  .join(' ');
const cli = runEmulators('demo-spareroll', ['emulators:exec', script]);
cli.on('exit', code => process.exit(code ?? 1));
