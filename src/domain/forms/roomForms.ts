import {z} from 'zod';
import type {Household} from '../../types/household';
import {LIMITS} from '../../types/limits';
import type {Room} from '../../types/records';
import {findById} from '../../utils/lists';
import {countOf} from '../roomLog';
import {optionalField, textField, wholeNumberField} from './fields';

const DEFAULT_THRESHOLD = 4;

const rollsField = wholeNumberField(0, LIMITS.rolls);

/** All that onboarding asks. */
export const firstRoomFormSchema = z.object({
  name: textField(LIMITS.nameLength, 'Give the room a name.'),
  rolls: rollsField,
  threshold: wholeNumberField(0, LIMITS.threshold),
});

export const roomFormSchema = firstRoomFormSchema
  .extend({
    isStorage: z.boolean(),
    capacity: optionalField(wholeNumberField(1, LIMITS.rolls)),
    defaultProductId: optionalField(z.string()),
  })
  .refine(({capacity = Infinity, threshold}) => capacity > threshold, {
    path: ['capacity'],
    error: 'Enter more than “Low at”, or even a full room would be low.',
  });

export const countFormSchema = z.object({
  found: rollsField,
  left: optionalField(rollsField),
  fromRoomId: optionalField(z.string()),
});

export const moveFormSchema = z.object({
  fromRoomId: z.string(),
  toRoomId: z.string(),
  rolls: wholeNumberField(1, LIMITS.rolls),
});

type TypedRoom = z.input<typeof roomFormSchema>;

export const BLANK_ROOM: TypedRoom = {
  name: '',
  rolls: '',
  threshold: String(DEFAULT_THRESHOLD),
  isStorage: false,
  capacity: '',
  defaultProductId: '',
};

export function roomAsTyped(household: Household, room: Room): TypedRoom {
  const product = findById(household.products, room.defaultProductId);
  return {
    name: room.name,
    rolls: String(countOf(household, room.id)),
    threshold: String(room.threshold),
    isStorage: room.isStorage,
    capacity: String(room.capacity ?? ''),
    defaultProductId: product?.id ?? '',
  };
}
