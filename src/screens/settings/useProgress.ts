import {useRef, useState} from 'react';
import type {OnProgress} from '../../utils/slices';

type Progress = {
  /** From 0 to 1 while work runs. */
  fraction?: number;
  /** Does nothing while work runs, so a double tap starts it once. */
  track(work: (onProgress: OnProgress) => Promise<unknown>): Promise<void>;
};

export function useProgress(): Progress {
  const [fraction, setFraction] = useState<number>();
  const isRunning = useRef(false);

  const track: Progress['track'] = async work => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setFraction(0);
    try {
      await work(setFraction);
    } finally {
      isRunning.current = false;
      setFraction(undefined);
    }
  };

  return {fraction, track};
}
