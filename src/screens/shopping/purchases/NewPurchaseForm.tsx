import {useState, type ReactNode} from 'react';
import {Banner} from '../../../components/Banner';
import {Form} from '../../../components/form/Form';
import {SubmitButton} from '../../../components/form/SubmitButton';
import {useApp, useCurrency, useToday} from '../../../context/AppContext';
import type {Basket} from '../../../domain/basket';
import {likelyPurchase} from '../../../domain/forms/likelyPurchase';
import {purchaseFormSchema} from '../../../domain/forms/shoppingForms';
import type {NewPurchase} from '../../../domain/purchases';
import type {Scanned} from '../../../navigation/types';
import {activeHousehold} from '../../../store/selectors';
import {useRoomChoices} from '../useRoomChoices';
import {buyWithFeedback} from './buyWithFeedback';
import {DestinationField} from './DestinationField';
import {PackFields} from './PackFields';
import {PurchaseDateField} from './PurchaseDateField';

type Props = {
  /** The items being checked off, if the purchase comes from the list. */
  basket?: Basket;
  scanned?: Scanned;
  onSaved(): void;
};

export function NewPurchaseForm({basket, scanned, onSaved}: Props): ReactNode {
  const app = useApp();
  const currency = useCurrency();
  const today = useToday();
  const rooms = useRoomChoices();
  const schema = purchaseFormSchema(currency);
  const items = basket?.items ?? [];
  const [initialValues] = useState(() =>
    likelyPurchase(activeHousehold(app.getState()), today, basket),
  );

  function save({day, ...purchase}: NewPurchase): void {
    // A check-off is dated when it is saved, even if its sheet opened yesterday.
    buyWithFeedback(app, basket ? purchase : {...purchase, day}, items);
    onSaved();
  }

  if (rooms.length === 0) {
    return (
      <Banner message="Add a room on Home first, so that the rolls have somewhere to go." />
    );
  }
  return (
    <Form schema={schema} initialValues={initialValues} onSubmit={save}>
      <PackFields
        scanFor={basket ? 'checkOff' : 'purchase'}
        scanned={scanned}
      />
      {!basket && <PurchaseDateField />}
      <DestinationField items={items} />
      <SubmitButton />
    </Form>
  );
}
