import {
  type CallableFunction,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import {z} from 'zod';

/** Caps the bill if someone floods a function. */
const MAX_INSTANCES = 10;

/** A function that runs only for a signed-in caller with well-formed input. */
export function callable<Input>(
  schema: z.ZodType<Input>,
  handle: (input: Input, callerUid: string) => Promise<void>,
): CallableFunction<unknown, Promise<void>> {
  return onCall({maxInstances: MAX_INSTANCES}, async ({auth, data}) => {
    if (!auth) {
      throw new HttpsError('unauthenticated', 'Sign in first.');
    }
    const input = schema.safeParse(data);
    if (!input.success) {
      throw new HttpsError('invalid-argument', z.prettifyError(input.error));
    }
    await handle(input.data, auth.uid);
  });
}
