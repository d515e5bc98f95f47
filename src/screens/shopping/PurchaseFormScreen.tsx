import type {ReactNode} from 'react';
import {CloseScreen} from '../../components/CloseScreen';
import {FormPage} from '../../components/form/FormPage';
import {useHousehold} from '../../context/AppContext';
import type {ScreenProps} from '../../navigation/types';
import {findById} from '../../utils/lists';
import {EditPurchaseForm} from './purchases/EditPurchaseForm';
import {NewPurchaseForm} from './purchases/NewPurchaseForm';

export function PurchaseFormScreen({
  navigation,
  route,
}: ScreenProps<'PurchaseForm'>): ReactNode {
  const {purchaseId, scanned} = route.params ?? {};
  const purchase = useHousehold(({purchases}) =>
    findById(purchases, purchaseId),
  );
  if (purchaseId && !purchase) {
    return <CloseScreen />;
  }
  return (
    <FormPage>
      {purchase ? (
        <EditPurchaseForm purchase={purchase} onSaved={navigation.goBack} />
      ) : (
        <NewPurchaseForm scanned={scanned} onSaved={navigation.goBack} />
      )}
    </FormPage>
  );
}
