import {useFormikContext} from 'formik';
import type {ReactNode} from 'react';
import {Button} from '../Button';

type Props = {title?: string};

export function SubmitButton({title = 'Save'}: Props): ReactNode {
  const {submitForm, isSubmitting} = useFormikContext();
  return <Button title={title} isBusy={isSubmitting} onPress={submitForm} />;
}
