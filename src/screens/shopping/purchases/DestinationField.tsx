import {useFormikContext} from 'formik';
import type {ReactNode} from 'react';
import {ChoiceField} from '../../../components/form/ChoiceField';
import {useHousehold, useToday} from '../../../context/AppContext';
import {roomsOf, shareOut} from '../../../domain/basket';
import {
  packsSchema,
  type TypedPurchase,
} from '../../../domain/forms/shoppingForms';
import type {ListItem} from '../../../domain/listItems';
import {outlookOf, type RoomOutlook} from '../../../domain/outlook';
import {isAlreadyCounted} from '../../../domain/purchases';
import {spaceIn} from '../../../domain/topUp';
import type {Household} from '../../../types/household';
import type {Day} from '../../../types/records';
import {rollsText} from '../../../utils/words';
import {useRoomChoices} from '../useRoomChoices';

type Props = {items: ListItem[]};

/** Chooses a purchase's room, and says where its rolls will go. */
export function DestinationField({items}: Props): ReactNode {
  const {values} = useFormikContext<TypedPurchase>();
  const today = useToday();
  const choices = useRoomChoices();
  const hint = useHousehold(household =>
    outcomeText(household, today, values, items),
  );
  const label = roomsOf(items).length > 1 ? 'Put the rest in' : 'Room';
  return (
    <ChoiceField name="roomId" label={label} hint={hint} choices={choices} />
  );
}

function outcomeText(
  household: Household,
  today: Day,
  typed: TypedPurchase,
  items: ListItem[],
): string | undefined {
  const size = packsSchema.safeParse(typed).data;
  if (!size) {
    return undefined;
  }
  if (isAlreadyCounted(household, typed.roomId, typed.day, today)) {
    return 'This room has been counted since, so the purchase adds to your spend but adds no rolls.';
  }
  const outlook = outlookOf(household, today);
  const bought = size.packs * size.rollsPerPack;
  const shares = shareOut(bought, items, typed.roomId, outlook);
  return outlook.rooms
    .flatMap(stock => {
      const rolls = shares.get(stock.room.id);
      return rolls ? shareText(stock, rolls) : [];
    })
    .join(' ');
}

function shareText(stock: RoomOutlook, rolls: number): string {
  const excess = rolls - spaceIn(stock);
  const warning = excess > 0 ? `, ${excess} more than it has space for` : '';
  return `${stock.room.name} gets ${rollsText(rolls)}${warning}.`;
}
