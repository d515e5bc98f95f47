import type {ReactNode} from 'react';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {StateBadge} from '../../../components/StateBadge';
import {useApp, useFormat} from '../../../context/AppContext';
import type {RoomOutlook} from '../../../domain/outlook';
import type {Room} from '../../../types/records';
import {factsText} from '../../../utils/words';
import {logRestockWithFeedback, logUseWithFeedback} from '../logWithFeedback';
import {MoveOffer} from '../MoveOffer';
import {StockBar} from '../StockBar';
import {countText, estimateText} from '../stockText';
import {RollStepper} from './RollStepper';

type Props = {outlook: RoomOutlook};

export function StockCard({outlook}: Props): ReactNode {
  const {room, state} = outlook;
  const app = useApp();
  const estimate = estimateText(outlook, useFormat());
  return (
    <Card>
      <Row spread>
        <AppText variant="figure">{countText(outlook)}</AppText>
        <StateBadge state={state} />
      </Row>
      <StockBar outlook={outlook} />
      {estimate && <AppText>{estimate}</AppText>}
      <AppText color="secondaryText">{setupText(room)}</AppText>
      {!room.archived && (
        <>
          <MoveOffer room={room} />
          <RollStepper
            label="Rolls used"
            titleFor={rolls => `−${rolls} used`}
            onLog={rolls => logUseWithFeedback(app, room.id, rolls)}
          />
          <RollStepper
            label="Rolls restocked"
            titleFor={rolls => `+${rolls} restock`}
            onLog={rolls => logRestockWithFeedback(app, room.id, rolls)}
          />
        </>
      )}
    </Card>
  );
}

function setupText({isStorage, threshold, capacity}: Room): string {
  return factsText(
    isStorage && 'Storage',
    `Low at ${threshold}`,
    capacity !== undefined && `Holds ${capacity}`,
  );
}
