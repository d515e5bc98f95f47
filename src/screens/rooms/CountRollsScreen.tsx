import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {FormPage} from '../../components/form/FormPage';
import {PillButton} from '../../components/PillButton';
import {ProgressBar} from '../../components/ProgressBar';
import {Row} from '../../components/Row';
import {useOutlook} from '../../context/AppContext';
import type {ScreenProps} from '../../navigation/types';
import {CountForm} from './CountForm';
import {RoomGone} from './RoomGone';

/** Counts one room, or walks through them all. Each count is saved as it is made. */
export function CountRollsScreen({
  navigation,
  route,
}: ScreenProps<'CountRolls'>): ReactNode {
  const onlyRoomId = route.params?.roomId;
  const [visitedIds, setVisitedIds] = useState<string[]>([]);
  const walk = useOutlook().rooms.filter(
    ({room}) => onlyRoomId === undefined || room.id === onlyRoomId,
  );
  const [current, ...ahead] = walk.filter(
    ({room}) => !visitedIds.includes(room.id),
  );
  if (!current) {
    return <RoomGone />;
  }

  const roomId = current.room.id;
  const step = walk.length - ahead.length;
  const isLast = ahead.length === 0;
  const moveOn = (): void =>
    isLast ? navigation.goBack() : setVisitedIds([...visitedIds, roomId]);
  const comeBack = (): void =>
    setVisitedIds(ids => ids.filter(id => id !== roomId));

  return (
    <FormPage>
      {walk.length > 1 && (
        <View style={styles.progress}>
          <Row spread>
            <AppText
              variant="label"
              color="secondaryText">{`Room ${step} of ${walk.length}`}</AppText>
            {/* Up here, out of reach of a double tap on Save. */}
            <PillButton title="Skip this room" onPress={moveOn} />
          </Row>
          <ProgressBar fraction={step / walk.length} />
        </View>
      )}
      <CountForm
        key={roomId}
        outlook={current}
        saveTitle={isLast ? 'Save' : 'Save and next'}
        onSaved={moveOn}
        onUndone={comeBack}
      />
    </FormPage>
  );
}

const styles = StyleSheet.create({
  progress: {gap: 6},
});
