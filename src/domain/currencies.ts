import {comparableName} from '../utils/words';
import currencyNames from './currencyNames.json';

/** The ISO 4217 currencies that shops take. Hermes cannot list or name them. */
const NAMES: Record<string, string | undefined> = currencyNames;

export function currencyName(code: string): string {
  return NAMES[code] ?? code;
}

/** The codes whose name or code has every word typed, the `likely` ones first. */
export function findCurrencies(search: string, likely: string[]): string[] {
  const words = searchable(search).split(' ');
  return [...new Set([...likely, ...Object.keys(NAMES)])].filter(code => {
    const text = searchable(`${code} ${currencyName(code)}`);
    return words.every(word => text.includes(word));
  });
}

/** Drops accents, so that "krona" finds the Icelandic Króna. */
function searchable(text: string): string {
  return comparableName(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}
