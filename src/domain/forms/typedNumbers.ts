import type {Money} from '../../types/records';
import {decimalsOf, MONEY_SCALE} from '../../utils/money';
import {tidyText} from '../../utils/words';

export type Reading = {value: number} | {problem: string};

const CURRENCY_SIGN =
  '[a-z]{0,2}[$£¥฿\\u20a0-\\u20bf]|(?:kr|fr|rs|rp)\\.?|zł|kč|ft|lei|[円元원]';
/** 8, 8.49 or 8,49 */
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
/** 1,234.50, 1.234,50, 1 234,50 or 1'234.50 */
const GROUPED =
  /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

export function readWholeNumber(
  typed: string,
  min: number,
  max: number,
): Reading {
  const text = withPlainDigits(typed);
  const value = Number(text);
  return /^\d+$/.test(text) && value >= min && value <= max
    ? {value}
    : {problem: `Enter a whole number from ${min} to ${max}.`};
}

/** Reads a price as `Money`, however its writer marks decimals and thousands. */
export function readPrice(typed: string, currency: string): Reading {
  const sign = `(?:${currency}|${CURRENCY_SIGN})`;
  const text = withPlainDigits(typed).replace(
    new RegExp(`^${sign} ?| ?${sign}$`, 'i'),
    '',
  );
  if (/^[-−–]/.test(text)) {
    return {problem: 'A price can’t be negative.'};
  }

  const decimals = decimalsOf(currency);
  const plain = /\d/.test(text) ? PLAIN.exec(text) : null;
  const grouped = GROUPED.exec(text);
  // "1,234" fits both patterns, so the currency has to settle it.
  if (plain && grouped && decimals === 2) {
    return {
      problem: `“${text}” could mean thousands or decimals. Write ${digitsIn(text)}, or use two decimals.`,
    };
  }
  if (grouped && !(plain && decimals === 3)) {
    return priceFrom(digitsIn(grouped[1]), grouped[3] ?? '', currency);
  }
  if (plain) {
    return priceFrom(plain[1], plain[2] ?? '', currency);
  }
  const example = decimals === 0 ? '1200' : '8.49';
  return {problem: `Use only digits for the price, like ${example}.`};
}

/** The text that a form starts with. `readPrice` reads it back. */
export function priceAsTyped(
  amount: Money | undefined,
  currency: string,
): string {
  return amount === undefined
    ? ''
    : (amount / MONEY_SCALE).toFixed(decimalsOf(currency));
}

function priceFrom(whole: string, fraction: string, currency: string): Reading {
  const decimals = decimalsOf(currency);
  if (/[1-9]/.test(fraction.slice(decimals))) {
    return {
      problem:
        decimals === 0
          ? `${currency} prices have no decimals.`
          : `Use at most ${decimals} decimals.`,
    };
  }
  const price = Number(`0${whole}.${fraction}`);
  // An ordinary pack costs more than 9,999 won.
  const highest = decimals === 0 ? 999_999 : 9999.99;
  return price > highest
    ? {problem: `The highest price is ${highest}.`}
    : {value: Math.round(price * MONEY_SCALE)};
}

function digitsIn(text: string): string {
  return text.replace(/\D/g, '');
}

/** Number pads in East Asia and the Middle East type their own digits. */
export function withPlainDigits(typed: string): string {
  // The Arabic and the Persian digits each start at a multiple of 16.
  return tidyText(typed.normalize('NFKC'))
    .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace('٫', '.');
}
