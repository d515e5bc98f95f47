import type {AppStore} from '../../src/store/appStore';
import {addPlan} from '../../src/store/planActions';

export const addSale = (
  app: AppStore,
  startDate: string,
  endDate: string,
  fields = {},
) =>
  addPlan(app, {
    type: 'sale',
    store: 'FreshWay',
    startDate,
    endDate,
    ...fields,
  });

export const addTrip = (app: AppStore, startDate: string, endDate: string) =>
  addPlan(app, {type: 'trip', startDate, endDate});
