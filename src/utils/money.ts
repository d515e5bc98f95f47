/** `Money` counts thousandths of the currency's main unit. */
export const MONEY_SCALE = 1000;

const decimalsByCurrency = new Map<string, number>();

/** 2 for the dollar, 0 for the won, 3 for the Kuwaiti dinar. */
export function decimalsOf(currency: string): number {
  let decimals = decimalsByCurrency.get(currency);
  if (decimals === undefined) {
    const format = new Intl.NumberFormat('en', {style: 'currency', currency});
    decimals = format.resolvedOptions().maximumFractionDigits ?? 2;
    decimalsByCurrency.set(currency, decimals);
  }
  return decimals;
}
