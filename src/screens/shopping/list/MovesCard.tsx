import type {ReactNode} from 'react';
import {Group} from '../../../components/Group';
import type {ListItem} from '../../../domain/listItems';
import {CardHeading} from './CardHeading';
import {ItemRow} from './ItemRow';
import type {ItemActions} from './useItemActions';

type Props = {items: ListItem[]; actions: ItemActions};

export function MovesCard({items, actions}: Props): ReactNode {
  return (
    <Group>
      <CardHeading
        title={`Move from ${items[0].move?.fromRoomName}`}
        detail="Tap the arrows when you take the rolls"
      />
      {items.map(
        item =>
          item.move && (
            <ItemRow
              key={item.id}
              item={item}
              rolls={item.move.rolls}
              actions={actions}
            />
          ),
      )}
    </Group>
  );
}
