import {useCallback, useState} from 'react';
import {RuleError} from '../domain/ruleError';
import {announce} from './announce';

type Refusal = {
  /** Why the latest attempt was refused, in words for the user. */
  refusal: string | undefined;
  /** Gives whether the action went through. */
  attempt(action: () => unknown): Promise<boolean>;
};

/** For a refusal that has to stay on screen longer than a toast does. */
export function useRefusal(): Refusal {
  const [refusal, setRefusal] = useState<string>();

  const attempt = useCallback<Refusal['attempt']>(async action => {
    setRefusal(undefined);
    try {
      await action();
      return true;
    } catch (error) {
      if (!(error instanceof RuleError)) {
        throw error;
      }
      setRefusal(error.message);
      announce(error.message);
      return false;
    }
  }, []);

  return {refusal, attempt};
}
