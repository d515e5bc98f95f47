import type {ReactNode} from 'react';
import {Card} from '../../components/Card';
import {useFormat} from '../../context/AppContext';
import {busiestFirst, type RoomUsage} from '../../domain/insights/usageTrend';
import {FigureRow} from './FigureRow';

type Props = {rooms: RoomUsage[]};

export function RoomRankingCard({rooms}: Props): ReactNode {
  const format = useFormat();
  return (
    <Card title="Rolls by room">
      {busiestFirst(rooms).map(({room, rolls}) => (
        <FigureRow
          key={room.id}
          name={room.name}
          figure={format.rolls(rolls)}
        />
      ))}
    </Card>
  );
}
