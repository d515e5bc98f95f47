import type {Product} from '../../types/records';
import {plural, rollsText} from '../../utils/words';

/** "9 rolls of 160 sheets · 3-ply" */
export function packText({rollsPerPack, sheetsPerRoll, ply}: Product): string {
  return `${rollsText(rollsPerPack)} of ${plural(sheetsPerRoll, 'sheet')} · ${ply}-ply`;
}
