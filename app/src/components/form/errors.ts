import { useEffect } from 'react';
import {
  set,
  type FieldErrors,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormSetError,
} from 'react-hook-form';
import { fieldErrors } from '../../backend/errors';

/** Checks a form by one of the server's own rules. An error's type is its `FieldCode`. */
export const resolverOf =
  <Form extends FieldValues, Values>(
    accept: (form: Form) => Values,
  ): Resolver<Form, unknown, Values> =>
  (form) => {
    try {
      return { values: accept(form), errors: {} };
    } catch (refusal) {
      const errors: FieldErrors<Form> = {};
      for (const { field, code } of fieldErrors(refusal)) set(errors, `${field}.type`, code);
      return { values: {}, errors };
    }
  };

/** Puts what the server refused at its fields. Gives back an error that names no field. */
export function useServerErrors<Form extends FieldValues>(
  setError: UseFormSetError<Form>,
  refusal: unknown,
): unknown {
  useEffect(() => {
    for (const { field, code } of fieldErrors(refusal)) {
      setError(field as Path<Form>, { type: code }, { shouldFocus: true });
    }
  }, [setError, refusal]);
  return fieldErrors(refusal).length > 0 ? null : refusal;
}
