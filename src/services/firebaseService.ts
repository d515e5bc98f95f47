import type {FirebaseOptions} from 'firebase/app';
import type {Cloud} from '../types/cloud';
import type {Services} from '../types/services';

/** The SDK is large, so it is not loaded until a household is shared. */
export function createCloudLoader(
  settings: FirebaseOptions | null,
): Services['loadCloud'] {
  if (!settings) {
    return null;
  }
  let cloud: Cloud | undefined;
  return async () => {
    // Android can mount the app again in the same process, and Auth refuses to
    // start twice. The earlier mount may have left Firestore switched off.
    if (cloud) {
      await cloud.setOnline(true);
      return cloud;
    }
    const {connectFromPhone} = await import('./firebase/phone');
    cloud = connectFromPhone(settings);
    return cloud;
  };
}
