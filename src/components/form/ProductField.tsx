import type {ReactNode} from 'react';
import {useHousehold} from '../../context/AppContext';
import {productsByTitle, productTitle} from '../../domain/products';
import {ChoiceField} from './ChoiceField';
import type {FieldProps} from './FieldFrame';

type Props = FieldProps & {
  /** Names the choice of no product, whose value is ''. */
  noneLabel: string;
  onChosen?(productId: string): void;
};

/** Shows nothing until the household has a product. */
export function ProductField({noneLabel, ...fieldProps}: Props): ReactNode {
  const products = useHousehold(household =>
    productsByTitle(household.products),
  );
  if (products.length === 0) {
    return null;
  }
  const choices = products.map(product => ({
    value: product.id,
    label: productTitle(product),
  }));
  return (
    <ChoiceField
      {...fieldProps}
      choices={[...choices, {value: '', label: noneLabel}]}
    />
  );
}
