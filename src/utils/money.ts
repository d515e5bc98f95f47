/** `Money` counts thousandths of the currency's main unit. */
export const MONEY_SCALE = 1000;

// From Unicode CLDR 48. `Intl` answers differently from phone to phone: on iOS
// it gives the rupiah two decimals, which would cap a price below any real one.
const NO_DECIMALS = `AFN ALL BIF CLP COP DJF GNF HUF IDR IQD IRR ISK JPY KMF KPW
  KRW LAK LBP MGA MMK PKR PYG RWF SOS SYP UGX VND VUV XAF XOF XPF YER`;
const THREE_DECIMALS = 'BHD JOD KWD LYD OMR TND';

/** 2 for the dollar, 0 for the won, 3 for the Kuwaiti dinar. */
export function decimalsOf(currency: string): number {
  if (NO_DECIMALS.includes(currency)) {
    return 0;
  }
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}
