import {getIn, setIn, type FormikErrors} from 'formik';
import type {ZodType} from 'zod';

/** The first complaint about each field, in the shape of the form's values. */
export function findErrors<Values>(
  schema: ZodType,
  values: Values,
): FormikErrors<Values> {
  let errors: FormikErrors<Values> = {};
  for (const issue of schema.safeParse(values).error?.issues ?? []) {
    const path = issue.path.join('.');
    errors = setIn(errors, path, getIn(errors, path, issue.message));
  }
  return errors;
}

/** The name of the first field at fault, such as `rooms.0.found`. */
export function firstErrorPath(errors: object): string | undefined {
  const [key, error] = Object.entries(errors).find(([, value]) => value) ?? [];
  return typeof error === 'object' ? `${key}.${firstErrorPath(error)}` : key;
}
