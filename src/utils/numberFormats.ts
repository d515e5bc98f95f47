import type {Money} from '../types/records';
import type {DeviceLocale} from '../types/services';
import {memoizeByValue} from './memoize';
import {decimalsOf, MONEY_SCALE} from './money';

export interface NumberFormats {
  /** "1.5", with at most `decimals` decimals. */
  number(value: number, decimals?: number): string;
  /** "1.5 rolls": counts spread whole rolls over several days. */
  rolls(value: number): string;
  /** "$8.49" */
  price(amount: Money, currency: string): string;
  /** "$20" or "$0.50": no decimals on a whole amount. */
  shortPrice(amount: Money, currency: string): string;
  /** "$0.63", or "$0.063" for a price too small to compare in cents. */
  unitPrice(amount: Money, currency: string): string;
}

export function numberFormatsFor(locale: DeviceLocale): NumberFormats {
  const formatter = memoizeByValue(
    (options: Intl.NumberFormatOptions) =>
      new Intl.NumberFormat(locale.tag, options),
  );

  function numberText(value: number, decimals: number = 1): string {
    return formatter({maximumFractionDigits: decimals}).format(value);
  }

  function priceText(
    amount: Money,
    currency: string,
    extraDecimals: number,
  ): string {
    return formatter({
      style: 'currency',
      currency,
      minimumFractionDigits: decimalsOf(currency),
      maximumFractionDigits: decimalsOf(currency) + extraDecimals,
    }).format(amount / MONEY_SCALE);
  }

  function wholePriceText(amount: Money, currency: string): string {
    return formatter({
      style: 'currency',
      currency,
      minimumFractionDigits: 0,
    }).format(amount / MONEY_SCALE);
  }

  return {
    number: numberText,
    rolls: value =>
      `${numberText(value)} ${numberText(value) === numberText(1) ? 'roll' : 'rolls'}`,
    price: (amount, currency) => priceText(amount, currency, 0),
    shortPrice: (amount, currency) =>
      amount % MONEY_SCALE === 0
        ? wholePriceText(amount, currency)
        : priceText(amount, currency, 1),
    unitPrice: (amount, currency) => {
      const cents = (amount / MONEY_SCALE) * 10 ** decimalsOf(currency);
      return priceText(amount, currency, cents < 10 ? 1 : 0);
    },
  };
}
