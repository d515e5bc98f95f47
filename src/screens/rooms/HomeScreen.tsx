import type {ReactNode} from 'react';
import {Group} from '../../components/Group';
import {ListRow} from '../../components/ListRow';
import {Page} from '../../components/Page';
import {useOutlook} from '../../context/AppContext';
import {rollsText} from '../../utils/words';

export function HomeScreen(): ReactNode {
  const {rooms} = useOutlook();
  return (
    <Page>
      <Group title="Rooms">
        {rooms.map(({room, rollsLeft}) => (
          <ListRow
            key={room.id}
            icon="paper-roll-outline"
            title={room.name}
            value={rollsText(rollsLeft)}
          />
        ))}
      </Group>
    </Page>
  );
}
