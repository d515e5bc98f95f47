import {useRef} from 'react';
import {DOUBLE_TAP_MS} from '../../../components/doubleTap';
import {useAction, type RunAction} from '../../../context/AppContext';

/**
 * A `useAction` that ignores the second half of a double tap. A ticked row is
 * gone at once, so that tap would land on the row that takes its place.
 */
export function useSingleTapAction(): RunAction {
  const run = useAction();
  const hasJustRun = useRef(false);

  return async action => {
    if (hasJustRun.current) {
      return;
    }
    hasJustRun.current = true;
    setTimeout(() => {
      hasJustRun.current = false;
    }, DOUBLE_TAP_MS);
    await run(action);
  };
}
