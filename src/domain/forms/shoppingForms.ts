import {z} from 'zod';
import {LIMITS} from '../../types/limits';
import type {Money} from '../../types/records';
import type {NewPurchase, PurchaseEdits} from '../purchases';
import {optionalField, priceField, textField, wholeNumberField} from './fields';

export type TypedReceipt = Record<keyof PurchaseEdits, string>;
export type TypedPurchase = Record<keyof NewPurchase, string>;

export const itemFormSchema = z.object({
  quantityRolls: wholeNumberField(1, LIMITS.rolls),
  label: optionalField(textField(LIMITS.textLength)),
  productId: optionalField(z.string()),
  roomId: optionalField(z.string()),
});

export const packsSchema = z.object({
  packs: wholeNumberField(1, LIMITS.packs),
  rollsPerPack: wholeNumberField(1, LIMITS.rolls),
});

/** What can still be fixed after a purchase is saved. */
export function receiptFormSchema(
  currency: string,
  savedPrice?: Money,
): z.ZodType<PurchaseEdits, TypedReceipt> {
  return z.object({
    pricePaid: optionalField(priceField(currency, savedPrice)),
    store: optionalField(textField(LIMITS.nameLength)),
    day: z.iso.date(),
  });
}

export function purchaseFormSchema(
  currency: string,
): z.ZodType<NewPurchase, TypedPurchase> {
  return packsSchema
    .extend({
      productId: optionalField(z.string()),
      roomId: z.string().min(1, 'Choose a room.'),
    })
    .and(receiptFormSchema(currency));
}
