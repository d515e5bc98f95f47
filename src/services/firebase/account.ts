import {type Auth, signInAnonymously, signOut} from 'firebase/auth';
import {type CloudAccount, CloudError} from '../../types/cloud';
import {throwCloudError} from './errors';

export function accountCalls(auth: Auth): CloudAccount {
  return {
    async signIn() {
      // This waits for the saved account, and makes one only if there is none.
      const {user} = await signInAnonymously(auth).catch(throwCloudError);
      return user.uid;
    },
    signOut: () => signOut(auth).catch(throwCloudError),
  };
}

export function signedInUid(auth: Auth): string {
  if (!auth.currentUser) {
    throw new CloudError('signInFailed');
  }
  return auth.currentUser.uid;
}
