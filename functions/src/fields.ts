import {z} from 'zod';

const epoch = z.int().min(1);

/** The parts that the functions' inputs are made of. */
export const fields = {
  householdId: z.uuid(),
  uid: z.string().regex(/^[A-Za-z0-9]{1,128}$/),
  /** 128 bits in base64url. */
  inviteCode: z.string().regex(/^[\w-]{22}$/),
  epoch,
  profile: z.strictObject({epoch, ciphertext: z.base64().min(1).max(1024)}),
  /** Empty for a member whose profile could not be read. */
  grant: z.base64().max(256),
  olderKeys: z.base64().min(1).max(256_000),
};
