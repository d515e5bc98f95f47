import type {FirebaseOptions} from 'firebase/app';

/**
 * The Firebase project that family sharing uses: the `apiKey`, `projectId` and
 * `appId` of its web app (see docs/deploying.md). They are not secrets. While
 * this is null, the app works on its own and says that sharing is not set up.
 */
export const firebaseSettings: FirebaseOptions | null = null;
