import {z} from 'zod';
import {LIMITS} from '../../types/limits';
import {textField} from './fields';

export const displayNameFormSchema = z.object({
  displayName: textField(LIMITS.nameLength, 'Enter your name.'),
});

export const inviteFormSchema = z.object({
  invite: z.string().trim().min(1, 'Paste the invite here.'),
});
