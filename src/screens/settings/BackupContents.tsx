import type {ReactNode} from 'react';
import {Group} from '../../components/Group';
import {ListRow} from '../../components/ListRow';
import {useFormat} from '../../context/AppContext';
import {backupSummaryOf, type Backup} from '../../domain/backup';
import {dayAt} from '../../domain/days';

type Props = {backup: Backup};

export function BackupContents({backup}: Props): ReactNode {
  const {number, fullDay} = useFormat();
  const {homeName, rooms, events, purchases, products} =
    backupSummaryOf(backup);
  return (
    <Group
      title="In this backup"
      footnote="It comes in as a separate, private home. Nothing on this phone is replaced.">
      <ListRow
        icon="home-outline"
        title={homeName}
        subtitle={`Saved ${fullDay(dayAt(backup.savedAt))}`}
      />
      <ListRow icon="door" title="Rooms" value={number(rooms)} />
      <ListRow icon="history" title="History entries" value={number(events)} />
      <ListRow
        icon="receipt-text-outline"
        title="Purchases"
        value={number(purchases)}
      />
      <ListRow
        icon="package-variant-closed"
        title="Products"
        value={number(products)}
      />
    </Group>
  );
}
