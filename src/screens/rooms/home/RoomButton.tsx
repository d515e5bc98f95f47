import {makeStyles} from '@rneui/themed';
import {useState, type ReactNode} from 'react';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {useAction} from '../../../context/AppContext';
import {sizes} from '../../../context/theme';
import type {Room} from '../../../types/records';
import {logUseWithFeedback} from '../logWithFeedback';
import {MoveRollsSheet, useCanMoveRolls} from '../MoveRollsSheet';

const SIZE = 76;

type Props = {room: Room};

/** "−1", or "Move" for storage: a roll that leaves a closet has not been used yet. */
export function RoomButton({room}: Props): ReactNode {
  const canMove = useCanMoveRolls();
  return room.isStorage && canMove ? (
    <MoveButton room={room} />
  ) : (
    <MinusOneButton room={room} />
  );
}

function MinusOneButton({room}: Props): ReactNode {
  const styles = useStyles();
  const run = useAction();
  return (
    <Touchable
      aria-label={`Use one roll in ${room.name}`}
      onPress={() => run(app => logUseWithFeedback(app, room.id, 1))}
      style={styles.button}>
      <AppText variant="figure" color="primaryText">
        −1
      </AppText>
    </Touchable>
  );
}

function MoveButton({room}: Props): ReactNode {
  const styles = useStyles();
  const [isMoving, setIsMoving] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`Move rolls from ${room.name}`}
        onPress={() => setIsMoving(true)}
        style={styles.button}>
        <Icon name="swap-horizontal" color="primaryText" size={28} />
        <AppText variant="label" color="primaryText">
          Move
        </AppText>
      </Touchable>
      {isMoving && (
        <MoveRollsSheet roomId={room.id} onClose={() => setIsMoving(false)} />
      )}
    </>
  );
}

const useStyles = makeStyles(({colors}) => ({
  button: {
    flexGrow: 1,
    minWidth: SIZE,
    minHeight: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
    borderWidth: 1,
    borderColor: colors.primaryText,
    backgroundColor: colors.primaryTint,
  },
}));
