import {z} from 'zod';
import {LIMITS} from '../types/limits';
import {optionalField, textField, wholeNumberField} from './fields';

export const DEFAULT_THRESHOLD = 4;

const rollsField = wholeNumberField(0, LIMITS.rolls);

/** All that onboarding asks. */
export const firstRoomForm = z.object({
  name: textField(LIMITS.nameLength, 'Give the room a name.'),
  rolls: rollsField,
  threshold: wholeNumberField(0, LIMITS.threshold),
});

export const roomForm = firstRoomForm
  .extend({
    isStorage: z.boolean(),
    capacity: optionalField(wholeNumberField(1, LIMITS.rolls)),
    defaultProductId: optionalField(z.string()),
  })
  .refine(({capacity = Infinity, threshold}) => capacity > threshold, {
    path: ['capacity'],
    error: 'Enter more than “Low at”, or even a full room would be low.',
  });

export const countForm = z.object({
  found: rollsField,
  left: optionalField(rollsField),
  fromRoomId: optionalField(z.string()),
});

export const moveForm = z.object({
  fromRoomId: z.string(),
  toRoomId: z.string(),
  rolls: wholeNumberField(1, LIMITS.rolls),
});
