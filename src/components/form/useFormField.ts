import {useField, useFormikContext} from 'formik';
import {useEffect, useRef} from 'react';
import {announce} from '../announce';
import {firstErrorPath} from './errors';

type FormField<Value> = {
  value: Value;
  /** Set once the field was left, or the form was submitted. */
  error: string | undefined;
  setValue(value: Value): void;
  markLeft(): void;
};

/**
 * Binds a control to its form. If a submit fails and this field is the first at
 * fault, its error is read out and `onRefused` is called.
 */
export function useFormField<Value>(
  name: string,
  onRefused?: () => void,
): FormField<Value> {
  const [{value}, {touched, error}, {setValue, setTouched}] =
    useField<Value>(name);
  const {errors, isSubmitting, submitCount} = useFormikContext();
  const seenSubmits = useRef(submitCount);

  useEffect(() => {
    if (isSubmitting || seenSubmits.current === submitCount) {
      return;
    }
    seenSubmits.current = submitCount;
    if (error && firstErrorPath(errors) === name) {
      announce(error);
      onRefused?.();
    }
  });

  return {
    value,
    error: touched ? error : undefined,
    setValue,
    markLeft: () => setTouched(true),
  };
}
