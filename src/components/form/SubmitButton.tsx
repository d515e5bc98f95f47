import {useFormikContext} from 'formik';
import type {ReactNode} from 'react';
import {Button, type ButtonProps} from '../Button';

type Props = Partial<Omit<ButtonProps, 'onPress' | 'isBusy'>>;

export function SubmitButton({
  title = 'Save',
  ...buttonProps
}: Props): ReactNode {
  const {submitForm, isSubmitting} = useFormikContext();
  return (
    <Button
      {...buttonProps}
      title={title}
      isBusy={isSubmitting}
      onPress={submitForm}
    />
  );
}
