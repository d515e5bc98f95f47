import {z} from 'zod';
import {LIMITS} from '../../types/limits';
import type {Money, Sale} from '../../types/records';
import type {PlanFields} from '../plans';
import {optionalField, priceField, textField, wholeNumberField} from './fields';

const dayField = z.iso.date('Choose a day.');
const noteField = optionalField(textField(LIMITS.textLength));

type TypedSale = Record<keyof PlanFields<Sale>, string>;

export function saleFormSchema(
  currency: string,
  savedPrice?: Money,
): z.ZodType<PlanFields<Sale>, TypedSale> {
  return z.object({
    type: z.literal('sale'),
    store: textField(LIMITS.nameLength, 'Enter the name of the store.'),
    productId: optionalField(z.string()),
    startDate: dayField,
    endDate: dayField,
    salePrice: optionalField(priceField(currency, savedPrice)),
  });
}

export const stockupFormSchema = z.object({
  type: z.literal('stockup'),
  date: dayField,
  rolls: wholeNumberField(1, LIMITS.rolls),
  note: noteField,
});

export const tripFormSchema = z.object({
  type: z.literal('trip'),
  startDate: dayField,
  endDate: dayField,
  note: noteField,
});
