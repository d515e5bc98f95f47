import type {FirebaseOptions} from 'firebase/app';
import type {Services} from '../types/services';

/** The SDK is large, so it is not loaded until a household is shared. */
export function createCloudLoader(
  settings: FirebaseOptions | null,
): Services['loadCloud'] {
  if (!settings) {
    return null;
  }
  return async () => {
    const {connectFromPhone} = await import('./firebase/phone');
    return connectFromPhone(settings);
  };
}
