import {createContext, useCallback, useState, type ReactNode} from 'react';
import {Keyboard} from 'react-native';
import {ConfirmDialog, type Question} from '../components/ConfirmDialog';
import {useRequiredContext} from './useRequiredContext';

type Confirm = (question: Question) => Promise<boolean>;
type OpenQuestion = {question: Question; resolve(isConfirmed: boolean): void};

const ConfirmContext = createContext<Confirm | null>(null);

type Props = {children: ReactNode};

export function ConfirmProvider({children}: Props): ReactNode {
  const [open, setOpen] = useState<OpenQuestion | null>(null);

  const confirm = useCallback<Confirm>(question => {
    Keyboard.dismiss();
    return new Promise(resolve => setOpen({question, resolve}));
  }, []);

  function answer(isConfirmed: boolean): void {
    open?.resolve(isConfirmed);
    setOpen(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && <ConfirmDialog {...open.question} onAnswer={answer} />}
    </ConfirmContext>
  );
}

export function useConfirm(): Confirm {
  return useRequiredContext(ConfirmContext);
}
