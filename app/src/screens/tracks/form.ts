import type { TrackPart, TrackRequest } from '@einvoice/core/api/track';
import { tidyCode } from '@einvoice/core/text';
import type { Instant } from '@einvoice/core/time';
import { acceptTrack, type Allocation } from '@einvoice/core/tracks/track';
import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';
import { fieldErrors } from '../../backend/errors';

/** A track as it is typed. */
type TrackForm = Record<keyof TrackRequest, string>;

/** The same, tidied and checked. */
export type TypedTrack = Allocation & TrackPart;

/** NaN, which the rules refuse, unless all eight digits are there: a dropped one is another range. */
export function readSerial(text: string): number {
  const digits = tidyCode(text);
  return /^\d{8}$/.test(digits) ? Number(digits) : NaN;
}

const readOptional = (text: string): number | null => (text.trim() ? readSerial(text) : null);

const toRequest = ({ startNo, endNo, firstNo, lastNo, ...rest }: TrackForm): TrackRequest => ({
  ...rest,
  startNo: readSerial(startNo),
  endNo: readSerial(endNo),
  firstNo: readOptional(firstNo),
  lastNo: readOptional(lastNo),
});

/** Checks a form by one of the server's own rules. An error's type is its `FieldCode`. */
export const resolverOf =
  <Form extends FieldValues, Values>(
    accept: (form: Form) => Values,
  ): Resolver<Form, unknown, Values> =>
  (form) => {
    try {
      return { values: accept(form), errors: {} };
    } catch (refusal) {
      const errors = fieldErrors(refusal).map(
        ({ field, code }) => [field, { type: code }] as const,
      );
      return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Form> };
    }
  };

export const trackResolver = (now: Instant): Resolver<TrackForm, unknown, TypedTrack> =>
  resolverOf((form: TrackForm) => acceptTrack(toRequest(form), now));
