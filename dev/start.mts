import {createServer} from 'vite';
import {canRunEmulators, runEmulators} from './firebaseCli.mjs';

/** They start empty, so a home shared in an earlier run must be shared afresh. */
function startEmulators(): void {
  const cli = runEmulators('demo-spareroll-preview', [
    'emulators:start',
    '--config=firebase.preview.json',
  ]);
  cli.on('exit', errorCode => {
    if (errorCode) {
      console.warn(
        'The emulators failed. The preview runs on, but cannot sync.',
      );
    } else {
      process.exit();
    }
  });
}

const canShare = canRunEmulators();
process.env.VITE_EMULATORS = canShare ? 'preview' : '';
const preview = await createServer({
  configFile: 'dev/vite.config.mts',
  // Not the browser tests' cache, which they would rebuild under a running preview.
  cacheDir: '../node_modules/.vite-preview',
});
await preview.listen();
preview.printUrls();

if (canShare) {
  startEmulators();
} else {
  console.warn('Sharing is off: it needs the Firebase CLI and Java.');
}
