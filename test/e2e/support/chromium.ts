import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const path = NAMES.flatMap(name =>
    folders.map(folder => join(folder, name)),
  ).find(existsSync);
  if (!path) {
    throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH to it.');
  }
  return path;
}

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: [
    '--disable-quic',
    // Skia draws with WebGL, which a machine with no GPU does in software.
    '--enable-unsafe-swiftshader',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
};
