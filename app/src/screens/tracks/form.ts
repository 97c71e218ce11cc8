import type { TrackPart, TrackRequest } from '@einvoice/core/api/track';
import { tidyCode } from '@einvoice/core/text';
import type { Instant } from '@einvoice/core/time';
import { acceptTrack, type Allocation } from '@einvoice/core/tracks/track';
import type { Resolver } from 'react-hook-form';
import { resolverOf } from '../../components/form/errors';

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

export const trackResolver = (now: Instant): Resolver<TrackForm, unknown, TypedTrack> =>
  resolverOf((form: TrackForm) => acceptTrack(toRequest(form), now));
