import {z} from 'zod';
import {LIMITS} from '../../types/limits';
import type {Money} from '../../types/records';
import {barcodeField} from '../barcodes';
import type {NewProduct} from '../products';
import {optionalField, priceField, textField, wholeNumberField} from './fields';
import {priceAsTyped} from './typedNumbers';

type TypedProduct = Record<keyof NewProduct, string>;

export const barcodeFormSchema = z.object({barcode: barcodeField});

export function productFormSchema(
  currency: string,
  savedPrice?: Money,
): z.ZodType<NewProduct, TypedProduct> {
  return z.object({
    brand: textField(LIMITS.nameLength, 'Enter the brand.'),
    name: optionalField(textField(LIMITS.nameLength)).transform(
      name => name ?? '',
    ),
    rollsPerPack: wholeNumberField(1, LIMITS.rolls),
    sheetsPerRoll: wholeNumberField(1, LIMITS.sheetsPerRoll),
    ply: wholeNumberField(1, LIMITS.ply),
    usualPrice: optionalField(priceField(currency, savedPrice)),
    barcode: optionalField(barcodeField),
  });
}

export function productAsTyped(
  product: Partial<NewProduct>,
  currency: string,
): TypedProduct {
  return {
    brand: product.brand ?? '',
    name: product.name ?? '',
    rollsPerPack: String(product.rollsPerPack ?? ''),
    sheetsPerRoll: String(product.sheetsPerRoll ?? ''),
    ply: String(product.ply ?? ''),
    usualPrice: priceAsTyped(product.usualPrice, currency),
    barcode: product.barcode ?? '',
  };
}
