import {
  Formik,
  getIn,
  type FormikHelpers,
  type FormikProps,
  type FormikValues,
} from 'formik';
import {useRef, type ReactNode} from 'react';
import {Keyboard} from 'react-native';
import type {ZodType} from 'zod';
import {RuleError} from '../../domain/ruleError';
import {showError} from '../toast';
import {DiscardGuard} from './DiscardGuard';
import {findErrors} from './errors';

type Props<Typed, Parsed> = {
  /** Turns what was typed into clean values. */
  schema: ZodType<Parsed, Typed>;
  initialValues: NoInfer<Typed>;
  /** May throw a RuleError, or give `false` if the person backed out. */
  onSubmit(values: Parsed): unknown;
  children: ReactNode | ((form: FormikProps<Typed>) => ReactNode);
};

type Submission<Typed> = {typed: Typed; wasSaved: Promise<boolean>};

export function Form<Typed extends FormikValues, Parsed>({
  schema,
  initialValues,
  onSubmit,
  children,
}: Props<Typed, Parsed>): ReactNode {
  const latest = useRef<Submission<Typed>>(null);

  async function save(
    typed: Typed,
    form: FormikHelpers<Typed>,
  ): Promise<boolean> {
    try {
      return (await onSubmit(schema.parse(typed))) !== false;
    } catch (error) {
      showRefusal(error, typed, form);
      return false;
    }
  }

  // A second tap can land while the screen slides away, so values that were
  // saved once are not saved again.
  async function saveOnce(
    typed: Typed,
    form: FormikHelpers<Typed>,
  ): Promise<void> {
    if (latest.current?.typed !== typed) {
      latest.current = {typed, wasSaved: save(typed, form)};
    }
    if (await latest.current.wasSaved) {
      Keyboard.dismiss();
      form.resetForm({values: typed});
    } else {
      latest.current = null;
    }
  }

  return (
    <Formik<Typed>
      initialValues={initialValues}
      validate={typed => findErrors(schema, typed)}
      validateOnBlur={false}
      onSubmit={saveOnce}>
      {form => (
        <>
          <DiscardGuard />
          {typeof children === 'function' ? children(form) : children}
        </>
      )}
    </Formik>
  );
}

/** Under the field that it names, or in a toast if the form has no such field. */
function showRefusal<Typed>(
  error: unknown,
  typed: Typed,
  form: FormikHelpers<Typed>,
): void {
  if (
    error instanceof RuleError &&
    error.field &&
    getIn(typed, error.field) !== undefined
  ) {
    form.setFieldError(error.field, error.message);
  } else {
    showError(error);
  }
}
