import {format, parse} from 'date-fns';
import type {ReactNode} from 'react';
import {createPortal} from 'react-dom';
import type {DateTimePickerProps} from '../../src/types/services';

const patterns = {date: 'yyyy-MM-dd', time: 'HH:mm'};

function open(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function DateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onPick,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const pattern = patterns[mode];

  function pick(form: FormData): void {
    onPick(parse(String(form.get('picked')), pattern, value));
  }

  return createPortal(
    <dialog ref={open} onCancel={onCancel}>
      <form className="stand-in" action={pick}>
        <label>
          {title}
          <input
            name="picked"
            type={mode}
            required
            defaultValue={format(value, pattern)}
            min={minimumDate && format(minimumDate, pattern)}
            max={maximumDate && format(maximumDate, pattern)}
          />
        </label>
        <button>OK</button>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
      </form>
    </dialog>,
    document.body,
  );
}
