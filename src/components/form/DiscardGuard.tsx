import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {useContext, useEffect, type ReactNode} from 'react';
import {useConfirm} from '../../context/ConfirmContext';
import {SheetContext} from '../../context/SheetContext';
import {DISCARD_EDITS} from '../ConfirmDialog';

/** Has the form's sheet or screen ask before it closes on unsaved edits. */
export function DiscardGuard(): ReactNode {
  const {dirty, isSubmitting} = useFormikContext();
  const hasEdits = dirty && !isSubmitting;
  const sheet = useContext(SheetContext);

  useEffect(() => {
    sheet?.setHasEdits(hasEdits);
    return () => sheet?.setHasEdits(false);
  }, [sheet, hasEdits]);

  return sheet ? null : <ScreenGuard hasEdits={hasEdits} />;
}

function ScreenGuard({hasEdits}: {hasEdits: boolean}): ReactNode {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasEdits, async ({data}) => {
    if (await confirm(DISCARD_EDITS)) {
      navigation.dispatch(data.action);
    }
  });
  return null;
}
