import {z} from 'zod';
import {barcodeField} from '../../domain/barcodes';
import {
  optionalField,
  priceField,
  textField,
  wholeNumberField,
} from '../../domain/fields';
import {priceAsTyped} from '../../domain/typedNumbers';
import type {NewProduct} from '../../store/productActions';
import {LIMITS} from '../../types/limits';
import type {Money} from '../../types/records';

type TypedProduct = Record<keyof NewProduct, string>;

export function productSchema(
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
