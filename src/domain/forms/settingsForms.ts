import {z} from 'zod';
import {LIMITS} from '../../types/limits';
import {textField, wholeNumberField} from './fields';

export const leadDaysFormSchema = z.object({
  leadDays: wholeNumberField(0, LIMITS.leadDays),
});

export const householdFormSchema = z.object({
  name: textField(LIMITS.nameLength, 'Give the home a name.'),
});
