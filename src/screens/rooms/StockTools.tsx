import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {PillButton} from '../../components/PillButton';
import {Row} from '../../components/Row';
import {MoveRollsSheet, useCanMoveRolls} from './MoveRollsSheet';

type Props = {roomId?: string};

/** "Count rolls" and "Move rolls", for one room or the whole home. */
export function StockTools({roomId}: Props): ReactNode {
  const navigation = useNavigation();
  const canMove = useCanMoveRolls();
  return (
    <Row>
      <PillButton
        icon="tally-mark-5"
        title="Count rolls"
        onPress={() => navigation.navigate('CountRolls', {roomId})}
      />
      {canMove && <MoveRollsButton roomId={roomId} />}
    </Row>
  );
}

function MoveRollsButton({roomId}: Props): ReactNode {
  const [isMoving, setIsMoving] = useState(false);
  return (
    <>
      <PillButton
        icon="swap-horizontal"
        title="Move rolls"
        onPress={() => setIsMoving(true)}
      />
      {isMoving && (
        <MoveRollsSheet roomId={roomId} onClose={() => setIsMoving(false)} />
      )}
    </>
  );
}
