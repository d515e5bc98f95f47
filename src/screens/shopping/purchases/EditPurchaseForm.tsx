import type {ReactNode} from 'react';
import {DeleteButton} from '../../../components/DeleteButton';
import {Form} from '../../../components/form/Form';
import {SubmitButton} from '../../../components/form/SubmitButton';
import {Group} from '../../../components/Group';
import {ListRow} from '../../../components/ListRow';
import {useApp, useCurrency, useHousehold} from '../../../context/AppContext';
import {dayAt} from '../../../domain/days';
import {receiptFormSchema} from '../../../domain/forms/shoppingForms';
import {priceAsTyped} from '../../../domain/forms/typedNumbers';
import {purchaseTitle, type PurchaseEdits} from '../../../domain/purchases';
import {deletePurchase, editPurchase} from '../../../store/purchaseActions';
import type {Purchase} from '../../../types/records';
import {rollsText} from '../../../utils/words';
import {PurchaseDateField} from './PurchaseDateField';
import {contentsText} from './purchaseText';
import {ReceiptFields} from './ReceiptFields';

type Props = {purchase: Purchase; onSaved(): void};

export function EditPurchaseForm({purchase, onSaved}: Props): ReactNode {
  const app = useApp();
  const currency = useCurrency();
  const contents = useHousehold(household => contentsText(household, purchase));
  const schema = receiptFormSchema(currency, purchase.pricePaid);
  const initialValues = {
    pricePaid: priceAsTyped(purchase.pricePaid, currency),
    store: purchase.store ?? '',
    day: dayAt(purchase.at),
  };

  function save(edits: PurchaseEdits): void {
    editPurchase(app, purchase.id, edits);
    onSaved();
  }

  return (
    <Form schema={schema} initialValues={initialValues} onSubmit={save}>
      <Group footnote="To change the rolls or the room, delete this purchase and add it again.">
        <ListRow
          icon="receipt-text-outline"
          title={purchaseTitle(purchase)}
          subtitle={contents}
        />
      </Group>
      <ReceiptFields bought={purchase} />
      <PurchaseDateField />
      <SubmitButton />
      <DeleteButton
        noun="purchase"
        consequence={deletionText(purchase)}
        onDelete={() => deletePurchase(app, purchase.id)}
      />
    </Form>
  );
}

function deletionText({restocks, rollsTotal}: Purchase): string {
  return restocks.length > 0
    ? `It will no longer count in your spend, and the ${rollsText(rollsTotal)} will be taken back unless you have counted since.`
    : 'It will no longer count in your spend. No room’s count changes.';
}
