import {z} from 'zod';
import {CloudError, type CloudFailure, REFUSALS} from '../../types/cloud';

const firebaseError = z.object({
  code: z.string(),
  details: z.object({reason: z.enum(REFUSALS)}).optional(),
});

function reasonFor(error: unknown): CloudFailure {
  const {code = '', details} = firebaseError.safeParse(error).data ?? {};
  if (details) {
    return details.reason;
  }
  if (code === 'permission-denied') {
    return 'denied';
  }
  const isAboutAccount =
    code.startsWith('auth/') || code.endsWith('unauthenticated');
  return isAboutAccount && code !== 'auth/network-request-failed'
    ? 'signInFailed'
    : 'unreachable';
}

export function toCloudError(error: unknown): CloudError {
  return new CloudError(reasonFor(error), String(error));
}

export function throwCloudError(error: unknown): never {
  throw toCloudError(error);
}
