import type {Unstamped} from '../../src/types/change';
import type {Product} from '../../src/types/records';

/** Made-up brands and shops. The barcodes are in the range kept for in-store use. */
export const PRODUCTS: Unstamped<Product>[] = [
  {
    type: 'product',
    id: 'cloudsoft',
    barcode: '2000000000015',
    brand: 'Cloudsoft',
    name: 'Quilted',
    ply: 3,
    sheetsPerRoll: 160,
    rollsPerPack: 9,
    usualPrice: 7490,
  },
  {
    type: 'product',
    id: 'everyday',
    barcode: '2000000000022',
    brand: 'Everyday',
    name: 'Family pack',
    ply: 2,
    sheetsPerRoll: 220,
    rollsPerPack: 24,
    usualPrice: 14990,
  },
  {
    type: 'product',
    id: 'greenleaf',
    barcode: '2000000000039',
    brand: 'Greenleaf',
    name: 'Recycled',
    ply: 2,
    sheetsPerRoll: 200,
    rollsPerPack: 4,
    usualPrice: 3290,
  },
];

export const STORES = ['Corner Market', 'Big Basket Club', 'FreshWay'];
