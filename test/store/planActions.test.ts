import {plansOf} from '../../src/domain/plans';
import {addPlan, deletePlan, editPlan} from '../../src/store/planActions';
import {homeIn, openHome, restart} from '../support/store';

const SALE = {
  type: 'sale',
  store: 'FreshWay',
  startDate: '2027-03-15',
  endDate: '2027-03-17',
};

const plansIn = app => plansOf(homeIn(app));

async function homeWith(plan) {
  const app = await openHome();
  const undo = addPlan(app, plan);
  return {app, undo, id: plansIn(app)[0].id};
}

test('a sale is still there after a restart', async () => {
  const {app} = await homeWith(SALE);

  expect(plansIn(await restart(app))).toMatchObject([SALE]);
});

test('undo takes back a plan', async () => {
  const {app, undo} = await homeWith(SALE);

  undo();

  expect(plansIn(app)).toEqual([]);
});

test('an edit can clear a price', async () => {
  const {app, id} = await homeWith({...SALE, salePrice: 9000});

  editPlan(app, id, SALE);

  expect(plansIn(app).map(sale => sale.salePrice)).toEqual([undefined]);
});

test('a sale cannot end before it starts', async () => {
  const app = await openHome();

  expect(() => addPlan(app, {...SALE, endDate: '2027-03-14'})).toThrow(
    'The last day can’t be before the first.',
  );
});

test('an edit cannot move the start past the end', async () => {
  const {app, id} = await homeWith(SALE);

  expect(() => editPlan(app, id, {...SALE, startDate: '2027-03-18'})).toThrow(
    'The last day can’t be before the first.',
  );
});

test('367 days away are refused', async () => {
  const app = await openHome();

  expect(() =>
    addPlan(app, {
      type: 'trip',
      startDate: '2027-01-01',
      endDate: '2028-01-02',
    }),
  ).toThrow('Mark at most 366 days at a time.');
});

test('editing a plan that has been deleted says so', async () => {
  const {app, id} = await homeWith(SALE);

  deletePlan(app, id);

  expect(() => editPlan(app, id, SALE)).toThrow(
    'This has been deleted from the calendar.',
  );
});
