/** True under `npm run test:e2e`, and false under a plain `playwright test`. */
export const hasEmulators = 'FIRESTORE_EMULATOR_HOST' in process.env;
