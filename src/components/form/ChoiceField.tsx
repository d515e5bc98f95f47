import type {ReactNode} from 'react';
import {ChoiceChips, type Choice} from '../ChoiceChips';
import {FieldFrame, type FieldProps} from './FieldFrame';
import {useFormField} from './useFormField';

type Props<Value> = FieldProps & {
  choices: readonly Choice<Value>[];
  /** For filling in other fields from the choice. */
  onChosen?(value: Value): void;
};

export function ChoiceField<Value>({
  name,
  label,
  hint,
  choices,
  onChosen,
}: Props<Value>): ReactNode {
  const {value, error, setValue} = useFormField<Value>(name);

  function choose(chosen: Value): void {
    setValue(chosen);
    onChosen?.(chosen);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <ChoiceChips
        label={label}
        choices={choices}
        value={value}
        onChange={choose}
      />
    </FieldFrame>
  );
}
