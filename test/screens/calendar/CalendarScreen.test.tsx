import {fireEvent, screen} from '@testing-library/react-native';
import {plansOf} from '../../../src/domain/plans';
import {fakeLocale} from '../../fakes/locale';
import {addUsedRoom, daily} from '../../support/history';
import {addSale} from '../../support/plans';
import {renderTab} from '../../support/renderTab';
import {addCloset, addSixPack} from '../../support/shopping';
import {homeIn} from '../../support/store';
import {describeInEachZone} from '../../support/timeZone';
import {settle, tap} from '../../support/user';

const button = name => screen.getByRole('button', {name});

/** Uses a roll a day from packs of twelve, and runs out on 20 March. */
function addBath(app, room = {}) {
  const defaultProductId = addSixPack(app, {
    rollsPerPack: 12,
    usualPrice: 9000,
  });
  addUsedRoom(app, daily(1, 7), {rolls: 10, defaultProductId, ...room});
  return defaultProductId;
}

describeInEachZone('the grid', () => {
  test('a sale on 2027-03-01 shows on 1 March', async () => {
    await renderTab('Calendar', app =>
      addSale(app, '2027-03-01', '2027-03-01'),
    );

    expect(button('Monday, March 1, 2027, Sale')).toHaveTextContent(/^1\D/);
  });
});

describe('the grid', () => {
  test('opens on today', async () => {
    await renderTab('Calendar');

    expect(button('Today, Wednesday, March 10, 2027')).toBeSelected();
  });

  test('moves on with today when the app comes back the next morning', async () => {
    const {services} = await renderTab('Calendar');

    services.clock.advance({days: 1});
    await settle(() => services.system.returnToApp());

    expect(button('Today, Thursday, March 11, 2027')).toBeSelected();
  });

  test('starts the week on the locale’s first day', async () => {
    await renderTab('Calendar', undefined, {
      locale: fakeLocale({firstWeekday: 1}),
    });

    const [first] = screen.getAllByText(/^(Sun|Mon)$/, {
      includeHiddenElements: true,
    });
    expect(first).toHaveTextContent('Mon');
  });

  test('turns to the first day of the next month', async () => {
    await renderTab('Calendar');

    await tap('Next month');

    expect(button('Thursday, April 1, 2027')).toBeSelected();
  });

  test('has a way back to today', async () => {
    await renderTab('Calendar');
    await tap('Previous month');

    await tap('Go to today');

    expect(screen.getByRole('heading', {name: 'March 2027'})).toBeVisible();
  });

  test('names the room that runs out on the chosen day', async () => {
    await renderTab('Calendar', addBath);

    await tap('Saturday, March 20, 2027, Runs out');

    expect(screen.getByText('Main bath runs out')).toBeVisible();
  });
});

describe('the suggestion', () => {
  test('waits for usage', async () => {
    await renderTab('Calendar');

    expect(screen.getByText('No suggestion yet')).toBeVisible();
  });

  test('says how many packs to buy and how long they last', async () => {
    await renderTab('Calendar', addBath);

    expect(
      screen.getByText(
        'Buy 3 packs of Cloudsoft Quilted (36 rolls) to last about 36 days.',
        {exact: false},
      ),
    ).toBeVisible();
  });

  test('says what a pack saves in a sale', async () => {
    await renderTab('Calendar', app =>
      addSale(app, '2027-03-15', '2027-03-16', {
        productId: addBath(app),
        salePrice: 7500,
      }),
    );

    expect(screen.getByText('Saves $1.50 a pack')).toBeVisible();
  });

  test('warns of a sale that saves nothing', async () => {
    await renderTab('Calendar', app =>
      addSale(app, '2027-03-15', '2027-03-16', {
        productId: addBath(app),
        salePrice: 9500,
      }),
    );

    expect(screen.getByText('No cheaper than usual')).toBeVisible();
  });

  test('says so when no pack fits, and offers no plan', async () => {
    await renderTab('Calendar', app => addBath(app, {capacity: 10}));

    expect(
      screen.getByText(/There will be space for 7 rolls, and a pack holds 12/),
    ).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Plan stock-up'})).toBeNull();
  });

  test('speaks of the whole home when there is storage', async () => {
    await renderTab('Calendar', app => {
      addBath(app);
      addCloset(app, 20);
    });

    expect(screen.getByText(/Your home runs out on Fri, Apr 9/)).toBeVisible();
  });

  test('becomes a planned stock-up with one tap', async () => {
    await renderTab('Calendar', addBath);

    await tap('Plan stock-up');

    expect(button('Wednesday, March 17, 2027, Stock-up')).toBeSelected();
    expect(button('Planned stock-up, 36 rolls')).toBeVisible();
  });

  test('is planned once by a double tap', async () => {
    const {app} = await renderTab('Calendar', addBath);
    const plan = button('Plan stock-up');

    await settle(() => {
      fireEvent.press(plan);
      fireEvent.press(plan);
    });

    expect(plansOf(homeIn(app))).toHaveLength(1);
  });

  test('is offered again after Undo', async () => {
    await renderTab('Calendar', addBath);
    await tap('Plan stock-up');

    await tap('Undo');

    expect(button('Plan stock-up')).toBeVisible();
  });
});
