import {z} from 'zod';
import type {Money} from '../../types/records';
import {tidyText} from '../../utils/words';
import {
  priceAsTyped,
  readPrice,
  readWholeNumber,
  type Reading,
} from './typedNumbers';

/** A form field's rule: it takes what was typed and gives the clean value. */
export type Field<Value> = z.ZodType<Value, string>;

export function textField(
  maxLength: number,
  whenBlank: string = 'Fill this in.',
): Field<string> {
  return z
    .string()
    .transform(typed => tidyText(typed.normalize('NFC')))
    .refine(text => text !== '', whenBlank)
    .refine(
      text => [...text].length <= maxLength,
      `Use at most ${maxLength} characters.`,
    );
}

export function wholeNumberField(min: number, max: number): Field<number> {
  return numberField(typed => readWholeNumber(typed, min, max));
}

/**
 * Gives `Money`. A `saved` price that is left untouched stays as it is, even if
 * the home has since changed to a currency with fewer decimals or a lower cap.
 */
export function priceField(currency: string, saved?: Money): Field<Money> {
  return numberField(typed =>
    saved !== undefined && typed === priceAsTyped(saved, currency)
      ? {value: saved}
      : readPrice(typed, currency),
  );
}

/** Lets a field be left blank, which gives `undefined`. */
export function optionalField<Value>(
  field: Field<Value>,
): Field<Value | undefined> {
  return z
    .string()
    .transform(typed => (typed.trim() === '' ? undefined : typed))
    .pipe(field.optional());
}

function numberField(read: (typed: string) => Reading): Field<number> {
  return z.string().transform((typed, context) => {
    const reading = read(typed);
    if ('problem' in reading) {
      context.addIssue(reading.problem);
      return z.NEVER;
    }
    return reading.value;
  });
}
