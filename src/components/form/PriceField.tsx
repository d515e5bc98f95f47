import type {ReactNode} from 'react';
import {useCurrency} from '../../context/AppContext';
import {AppText} from '../AppText';
import type {FieldProps} from './FieldFrame';
import {TextField} from './TextField';

export function PriceField(fieldProps: FieldProps): ReactNode {
  const currency = useCurrency();
  return (
    <TextField
      {...fieldProps}
      icon="tag-outline"
      inputMode="decimal"
      selectTextOnFocus
      accessory={<AppText color="secondaryText">{currency}</AppText>}
    />
  );
}
