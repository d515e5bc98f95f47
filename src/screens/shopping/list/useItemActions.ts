import {showToast} from '../../../components/toast';
import {useApp} from '../../../context/AppContext';
import {basketOf, oneTapPurchase, type Basket} from '../../../domain/basket';
import type {ListItem} from '../../../domain/listItems';
import {removeItem} from '../../../store/listActions';
import {activeOutlook} from '../../../store/selectors';
import type {Move} from '../../../store/stockActions';
import {moveWithFeedback} from '../../rooms/logWithFeedback';
import {buyWithFeedback} from '../purchases/buyWithFeedback';
import {useSingleTapAction} from './useSingleTapAction';

export type ItemActions = {
  /** Books the purchase if all of it is known, and otherwise asks for the rest. */
  tick(items: ListItem[]): void;
  open(items: ListItem[]): void;
  move(move: Move): void;
  remove(item: ListItem): void;
};

export function useItemActions(
  openSheet: (basket: Basket) => void,
): ItemActions {
  const run = useSingleTapAction();
  const {getState} = useApp();
  const basketFor = (items: ListItem[]): Basket =>
    basketOf(items, activeOutlook(getState()));

  return {
    tick: items =>
      run(app => {
        const basket = basketFor(items);
        const purchase = oneTapPurchase(basket);
        if (purchase) {
          buyWithFeedback(app, purchase, items);
        } else {
          openSheet(basket);
        }
      }),
    open: items => run(() => openSheet(basketFor(items))),
    move: move => run(app => moveWithFeedback(app, move)),
    remove: item =>
      run(app => {
        const onUndo = removeItem(app, item);
        showToast(`Removed ${item.title} from the list.`, {onUndo});
      }),
  };
}
