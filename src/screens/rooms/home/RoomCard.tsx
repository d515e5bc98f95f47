import {memo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Row} from '../../../components/Row';
import {useRoomOutlook} from '../../../context/AppContext';
import {sizes} from '../../../context/theme';
import {MoveOffer} from '../MoveOffer';
import {RoomButton} from './RoomButton';
import {RoomFacts} from './RoomFacts';

type Props = {roomId: string};

export const RoomCard = memo(function CardOfRoom({roomId}: Props): ReactNode {
  const outlook = useRoomOutlook(roomId);
  return (
    outlook && (
      <Card>
        <Row style={styles.row}>
          <RoomFacts outlook={outlook} />
          <RoomButton room={outlook.room} />
        </Row>
        {outlook.state !== 'ok' && <MoveOffer room={outlook.room} />}
      </Card>
    )
  );
});

const styles = StyleSheet.create({
  row: {columnGap: sizes.padding},
});
