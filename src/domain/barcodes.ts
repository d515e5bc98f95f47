import {z} from 'zod';
import {sum} from '../utils/lists';
import type {Field} from './forms/fields';
import {withPlainDigits} from './forms/typedNumbers';

/** EAN-8 or UPC-E, UPC-A, EAN-13, and the 14 digits on a wholesale case. */
const BARCODE = /^(\d{8}|\d{12,14})$/;
const LONGEST = 14;

/** Gives the digits as text, so that leading zeros stay. */
export const barcodeField: Field<string> = z
  .string()
  .transform(typed => withPlainDigits(typed).replace(/[\s\-‐–]/g, ''))
  .refine(code => BARCODE.test(code), {
    error: 'Enter the 8, 12 or 13 digits under the bars.',
    abort: true,
  })
  .refine(
    code => hasRightCheckDigit(longForm(code)),
    'The check digit doesn’t match, so one of the digits is mistyped.',
  );

/** Phones report one printed code in different lengths. */
export function isSameBarcode(a?: string, b?: string): boolean {
  return a !== undefined && b !== undefined && longForm(a) === longForm(b);
}

function longForm(code: string): string {
  // Eight digits are UPC-E only if their check digit fits the expanded code.
  const expanded = /^[01]\d{7}$/.test(code) ? expandUpcE(code) : code;
  const full = hasRightCheckDigit(expanded) ? expanded : code;
  return full.padStart(LONGEST, '0');
}

/** UPC-E is UPC-A without a run of zeros. Its seventh digit says where they go. */
function expandUpcE(code: string): string {
  const [system, a, b, c, d, e, pattern, check] = code;
  switch (pattern) {
    case '0':
    case '1':
    case '2':
      return `${system}${a}${b}${pattern}0000${c}${d}${e}${check}`;
    case '3':
      return `${system}${a}${b}${c}00000${d}${e}${check}`;
    case '4':
      return `${system}${a}${b}${c}${d}00000${e}${check}`;
    default:
      return `${system}${a}${b}${c}${d}${e}0000${pattern}${check}`;
  }
}

function hasRightCheckDigit(code: string): boolean {
  const weighted = [...code]
    .reverse()
    .map((digit, place) => Number(digit) * (place % 2 === 0 ? 1 : 3));
  return sum(weighted) % 10 === 0;
}
