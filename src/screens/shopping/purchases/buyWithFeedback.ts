import {showToast} from '../../../components/toast';
import {detailsOf} from '../../../domain/household';
import type {ListItem} from '../../../domain/listItems';
import type {NewPurchase} from '../../../domain/purchases';
import type {AppStore} from '../../../store/appStore';
import {addPurchase} from '../../../store/purchaseActions';
import {activeHousehold} from '../../../store/selectors';
import {formatFor} from '../../../utils/format';
import {factsText} from '../../../utils/words';
import {contentsText} from './purchaseText';

/** Books a purchase, and says what was booked in a toast with Undo. */
export function buyWithFeedback(
  app: AppStore,
  entry: NewPurchase,
  items: ListItem[],
): void {
  const {purchase, undo} = addPurchase(app, entry, items);
  const household = activeHousehold(app.getState());
  const {haptics, locale} = app.services;
  const message = factsText(
    `Bought ${contentsText(household, purchase)}`,
    purchase.pricePaid !== undefined &&
      formatFor(locale).price(
        purchase.pricePaid,
        detailsOf(household).currency,
      ),
  );
  haptics.lightTap();
  showToast(message, {onUndo: undo});
}
