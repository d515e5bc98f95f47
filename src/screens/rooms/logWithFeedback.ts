import {showToast} from '../../components/toast';
import type {AppStore} from '../../store/appStore';
import type {Undo} from '../../store/commit';
import {activeRoomOutlook} from '../../store/selectors';
import {
  logRestock,
  logUse,
  moveRolls,
  type Move,
} from '../../store/stockActions';
import {rollsText} from '../../utils/words';
import {leftText} from './stockText';

export function logUseWithFeedback(
  app: AppStore,
  roomId: string,
  rolls: number,
): void {
  const undo = logUse(app, roomId, rolls);
  giveFeedback(app, roomId, `Used ${rollsText(rolls)} in`, undo);
}

export function logRestockWithFeedback(
  app: AppStore,
  roomId: string,
  rolls: number,
): void {
  const undo = logRestock(app, roomId, rolls);
  giveFeedback(app, roomId, `Added ${rollsText(rolls)} to`, undo);
}

export function moveWithFeedback(app: AppStore, move: Move): void {
  const undo = moveRolls(app, move);
  giveFeedback(app, move.toRoomId, `Moved ${rollsText(move.rolls)} to`, undo);
}

/** The toast is also read out, which is how a screen reader learns the new count. */
function giveFeedback(
  app: AppStore,
  roomId: string,
  whatWasDone: string,
  undo: Undo,
): void {
  const outlook = activeRoomOutlook(app.getState(), roomId);
  if (outlook) {
    app.services.haptics.lightTap();
    showToast(`${whatWasDone} ${outlook.room.name}. ${leftText(outlook)}.`, {
      onUndo: undo,
    });
  }
}
