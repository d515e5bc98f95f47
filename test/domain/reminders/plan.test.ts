import {planReminders} from '../../../src/domain/reminders/plan';
import {addRoom} from '../../../src/store/roomActions';
import {logUse} from '../../../src/store/stockActions';
import {EMPTY_PLAN} from '../../../src/types/reminders';
import {homeIn, openHome} from '../../support/store';

test('a large guest house gets its earliest 50 reminders', async () => {
  const app = await openHome();
  for (let rolls = 70; rolls > 10; rolls--) {
    logUse(app, addRoom(app, {name: `Room ${rolls}`, rolls, threshold: 0}));
  }

  const {pending} = planReminders(EMPTY_PLAN, {
    households: [homeIn(app)],
    settings: app.getState().settings,
    now: app.services.clock.now(),
  });

  expect(pending).toHaveLength(50);
  expect(pending[0].title).toBe('Room 11 runs out in 3 days');
  expect(pending[49].title).toBe('Room 60 runs out in 3 days');
});
