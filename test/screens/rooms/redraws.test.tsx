import {screen} from '@testing-library/react-native';
import {GUEST_BATH, MAIN_BATH, renderHome} from '../../support/rooms';
import {logDaily} from '../../support/store';
import {openTab, tap} from '../../support/user';

/** React hands a text new props only when the component around it has drawn again. */
async function textsRedrawnBy(action: () => Promise<void>) {
  const allProps = () =>
    screen
      .getAllByText(/\w/, {includeHiddenElements: true})
      .map(text => text.props);
  const before = new Set(allProps());
  await action();
  return allProps()
    .filter(props => !before.has(props))
    .map(props => String(props.children));
}

test('a tap redraws the summary, its own card and the toast, and no other card or tab', async () => {
  await renderHome([{...MAIN_BATH, rolls: 16}, GUEST_BATH], (app, [bath]) =>
    logDaily(app, bath, [1, 1, 1, 1, 1, 1, 0]),
  );
  for (const tab of ['List', 'Insights', 'Calendar', 'Settings', 'Home']) {
    await openTab(tab);
  }

  expect(await textsRedrawnBy(() => tap('Use one roll in Main bath'))).toEqual([
    ...['Paper runs out', 'in 9 days', 'Thu, Mar 25 · Main bath first'],
    ...[
      'Main bath',
      'OK',
      '9 rolls',
      'Low at 4',
      'Runs out in 9 days',
      'Thu, Mar 25',
      'Low confidence',
      '−1',
    ],
    ...['Used 1 roll in Main bath. 9 left.', 'Undo'],
  ]);
});
