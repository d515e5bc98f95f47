import {useMemo, type ReactNode} from 'react';
import {Banner} from '../../../components/Banner';
import {DateField} from '../../../components/form/DateField';
import {Form} from '../../../components/form/Form';
import {SubmitButton} from '../../../components/form/SubmitButton';
import {
  useApp,
  useCurrency,
  useOutlook,
  useToday,
} from '../../../context/AppContext';
import {roomiest, roomsOf, type Basket} from '../../../domain/basket';
import type {RoomOutlook} from '../../../domain/outlook';
import {usualPriceFor} from '../../../domain/products';
import type {NewPurchase} from '../../../domain/purchases';
import {priceAsTyped} from '../../../domain/typedNumbers';
import type {Scanned} from '../../../navigation/types';
import {buyWithFeedback} from './buyWithFeedback';
import {DestinationField} from './DestinationField';
import {PackFields} from './PackFields';
import {newPurchaseSchema, type TypedPurchase} from './purchaseSchemas';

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
  const {rooms} = useOutlook();
  const schema = useMemo(() => newPurchaseSchema(currency), [currency]);
  const items = basket?.items ?? [];
  const packs = basket?.packs || 1;
  const initialValues: TypedPurchase = {
    productId: basket?.product?.id ?? '',
    packs: String(packs),
    rollsPerPack: String(
      basket?.product?.rollsPerPack ?? basket?.rollsNeeded ?? '',
    ),
    pricePaid: priceAsTyped(usualPriceFor(basket?.product, packs), currency),
    store: '',
    roomId: likelyRoomId(rooms, basket) ?? '',
    day: today,
  };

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
      {!basket && <DateField name="day" label="Date" latest={today} />}
      <DestinationField items={items} />
      <SubmitButton />
    </Form>
  );
}

function likelyRoomId(
  rooms: RoomOutlook[],
  basket?: Basket,
): string | undefined {
  if (rooms.length === 1) {
    return rooms[0].room.id;
  }
  return basket && (basket.roomId ?? roomiest(roomsOf(basket.items))?.room.id);
}
