import {z} from 'zod';
import {LIMITS} from '../../types/limits';
import {wholeNumberField} from '../fields';

export const leadDaysFormSchema = z.object({
  leadDays: wholeNumberField(0, LIMITS.leadDays),
});
