import type {ReactNode} from 'react';
import {DateField} from '../../../components/form/DateField';
import {useToday} from '../../../context/AppContext';
import {EARLIEST_PURCHASE_DAY} from '../../../domain/purchases';

export function PurchaseDateField(): ReactNode {
  const today = useToday();
  return (
    <DateField
      name="day"
      label="Date"
      earliest={EARLIEST_PURCHASE_DAY}
      latest={today}
    />
  );
}
