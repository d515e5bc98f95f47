import {fill} from './user';

/** Velvet: 8 rolls of 180 sheets, usually 4.99. */
export async function fillInVelvet() {
  await fill('Brand', 'Velvet');
  await fill('Rolls per pack', '8');
  await fill('Sheets per roll', '180');
  await fill('Ply', '3');
  await fill('Usual price', '4,99');
}
