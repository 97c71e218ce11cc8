import type { TrackRequest } from '@einvoice/core/api/track';
import { tidyCode } from '@einvoice/core/text';
import type { Instant } from '@einvoice/core/time';
import { acceptTrack } from '@einvoice/core/tracks/track';
import type { Resolver } from 'react-hook-form';
import { fieldErrors } from '../../backend/errors';

/** A track as it is typed. */
export type TrackForm = Record<keyof TrackRequest, string>;

/** NaN, which the rules refuse, unless all eight digits are there: a dropped one is another range. */
export function readSerial(text: string): number {
  const digits = tidyCode(text);
  return /^\d{8}$/.test(digits) ? Number(digits) : NaN;
}

const toRequest = ({ startNo, endNo, firstNo, ...rest }: TrackForm): TrackRequest => ({
  ...rest,
  startNo: readSerial(startNo),
  endNo: readSerial(endNo),
  firstNo: firstNo.trim() ? readSerial(firstNo) : null,
});

/** Checks the form by the server's own rule. An error's type is its `FieldCode`. */
export const trackResolver =
  (now: Instant): Resolver<TrackForm, unknown, TrackRequest> =>
  (form) => {
    try {
      return { values: acceptTrack(toRequest(form), now), errors: {} };
    } catch (refusal) {
      const errors = fieldErrors(refusal).map(({ field, code }) => [field, { type: code }]);
      return { values: {}, errors: Object.fromEntries(errors) };
    }
  };
