import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, type ReactNode} from 'react';
import type {DateTimePickerProps} from '../../types/services';

/** Android's own dialog. It opens once, as opening again would reset it. */
export function DateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onPick,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const pick = useEffectEvent(onPick);
  const cancel = useEffectEvent(onCancel);
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, picked) => pick(picked),
      onDismiss: () => cancel(),
      onError: () => cancel(),
    }),
  );

  useEffect(() => {
    open();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
