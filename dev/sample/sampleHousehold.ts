import {v4 as newId} from 'uuid';
import type {Contents} from '../../src/domain/contents';
import {dayAt, shiftDay} from '../../src/domain/days';
import {createAppStore} from '../../src/store/appStore';
import {importHousehold} from '../../src/store/householdActions';
import {loadStoredData} from '../../src/store/load';
import type {Unstamped} from '../../src/types/change';
import type {Day, HouseholdRecord} from '../../src/types/records';
import type {Services} from '../../src/types/services';
import {PRODUCTS, STORES} from './catalogue';
import {simulateHousehold, stamped} from './simulateHousehold';

/** Stores the sample household. Call it before the app starts. */
export async function storeSampleHousehold(services: Services): Promise<void> {
  const app = createAppStore(services);
  await loadStoredData(app);
  await importHousehold(app, sampleHousehold(services.clock.now()));
}

/** A family with a year of history, one room low, and plans for the month. */
export function sampleHousehold(now: number): Contents {
  const {records, events} = simulateHousehold({
    name: 'Maple Street',
    seed: 0.42,
    now,
    days: 400,
    rooms: [
      {name: 'Main bath', rollsPerDay: 0.6, threshold: 4, endsWith: 11},
      {name: 'Kids’ bath', rollsPerDay: 0.4, threshold: 3, endsWith: 7},
      {name: 'Downstairs', rollsPerDay: 0.2, threshold: 2, endsWith: 2},
    ],
  });
  const plans = plansFrom(dayAt(now)).map(plan => stamped(plan, now));
  return {records: [...records, ...plans], events};
}

function plansFrom(today: Day): Unstamped<HouseholdRecord>[] {
  return [
    {
      type: 'sale',
      id: newId(),
      store: STORES[1],
      productId: PRODUCTS[1].id,
      startDate: shiftDay(today, 4),
      endDate: shiftDay(today, 7),
      salePrice: 11990,
    },
    {
      type: 'stockup',
      id: newId(),
      date: shiftDay(today, 15),
      rolls: 9,
      note: 'Before the grandparents visit',
    },
    {
      type: 'trip',
      id: newId(),
      startDate: shiftDay(today, 21),
      endDate: shiftDay(today, 23),
      note: 'Weekend away',
    },
  ];
}
