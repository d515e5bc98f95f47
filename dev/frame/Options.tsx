import type {ReactNode} from 'react';

type Props<Value> = {
  title: string;
  options: Record<string, Value>;
  value: Value;
  onChange(value: Value): void;
};

export function Options<Value>({
  title,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <fieldset>
      <legend>{title}</legend>
      {Object.entries(options).map(([label, option]) => (
        <label key={label}>
          <input
            type="radio"
            name={title}
            checked={option === value}
            onChange={() => onChange(option)}
          />
          {label}
        </label>
      ))}
    </fieldset>
  );
}
