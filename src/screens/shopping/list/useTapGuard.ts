import {useRef} from 'react';
import {useAction} from '../../../context/AppContext';
import type {AppStore} from '../../../store/appStore';

const DOUBLE_TAP_MS = 400;

export type TapGuard = {
  /** Ignores taps for a moment. */
  rest(): void;
  /** Runs an action unless the guard is resting, and then rests. */
  run(action: (app: AppStore) => void): void;
};

/**
 * A ticked row or a saved sheet is gone at once, so the second half of a double
 * tap would land on whichever row is then under the finger.
 */
export function useTapGuard(): TapGuard {
  const runAction = useAction();
  const isResting = useRef(false);

  function rest(): void {
    isResting.current = true;
    setTimeout(() => {
      isResting.current = false;
    }, DOUBLE_TAP_MS);
  }

  return {
    rest,
    run: action => {
      if (!isResting.current) {
        rest();
        runAction(action);
      }
    },
  };
}
