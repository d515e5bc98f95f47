import {useMemo, type ReactNode} from 'react';
import {Button} from '../../../components/Button';
import {DateField} from '../../../components/form/DateField';
import {Form} from '../../../components/form/Form';
import {SubmitButton} from '../../../components/form/SubmitButton';
import {Group} from '../../../components/Group';
import {ListRow} from '../../../components/ListRow';
import {
  useAction,
  useApp,
  useCurrency,
  useHousehold,
  useToday,
} from '../../../context/AppContext';
import {useConfirm} from '../../../context/ConfirmContext';
import {dayAt} from '../../../domain/days';
import {purchaseTitle} from '../../../domain/purchases';
import {priceAsTyped} from '../../../domain/typedNumbers';
import {
  deletePurchase,
  editPurchase,
  type PurchaseEdits,
} from '../../../store/purchaseActions';
import type {Purchase} from '../../../types/records';
import {rollsText} from '../../../utils/words';
import {receiptSchema} from './purchaseSchemas';
import {ReceiptFields} from './ReceiptFields';
import {contentsText} from './purchaseText';

type Props = {purchase: Purchase; onSaved(): void};

export function EditPurchaseForm({purchase, onSaved}: Props): ReactNode {
  const app = useApp();
  const currency = useCurrency();
  const today = useToday();
  const contents = useHousehold(household => contentsText(household, purchase));
  const schema = useMemo(() => receiptSchema(currency), [currency]);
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
      <DateField name="day" label="Date" latest={today} />
      <SubmitButton />
      <DeleteButton purchase={purchase} />
    </Form>
  );
}

function DeleteButton({purchase}: Pick<Props, 'purchase'>): ReactNode {
  const confirm = useConfirm();
  const run = useAction();

  async function askToDelete(): Promise<void> {
    const isSure = await confirm({
      title: 'Delete this purchase?',
      message:
        purchase.restocks.length > 0
          ? `It leaves your spend, and takes back its ${rollsText(purchase.rollsTotal)} unless you have counted since.`
          : 'It leaves your spend. No room’s count changes.',
      confirmTitle: 'Delete',
      isDestructive: true,
    });
    if (isSure) {
      run(app => deletePurchase(app, purchase.id));
    }
  }

  return (
    <Button
      variant="destructive"
      title="Delete purchase"
      onPress={askToDelete}
    />
  );
}
