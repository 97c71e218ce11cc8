import { eightDigits } from '@einvoice/core/invoice-number';
import { periodOfMonth } from '@einvoice/core/period';
import { rocYear, westernYear } from '@einvoice/core/time';
import { BOOKLET } from '@einvoice/core/tracks/track';
import Joi from 'joi';
import type { Context } from '../../context';
import type { TrackRow } from '../../store/tracks';
import { defineCall, wholeNumber, type Answer } from '../call';

interface TrackQuery {
  InvoiceYear: number;
  /** With these two, 0 means any. */
  InvoiceTerm?: number;
  UseStatus?: number;
  InvType?: number;
  InvoiceHeader?: string;
}

const shape = {
  InvoiceYear: wholeNumber.min(100).max(999).required(),
  InvoiceTerm: wholeNumber.min(0).max(6),
  UseStatus: wholeNumber,
  InvType: wholeNumber,
  InvoiceHeader: Joi.string(),
};

const IN_USE = 2;
const STOPPED = 3;

const describe = (track: TrackRow): Answer => ({
  TrackID: String(track.position),
  InvoiceYear: rocYear(track.period),
  InvoiceTerm: Number(track.period.slice(4)) / 2,
  InvType: '07',
  InvoiceHeader: track.prefix,
  InvoiceStart: eightDigits(track.startNo),
  InvoiceEnd: eightDigits(track.endNo),
  InvoiceNo: track.nextNo > track.firstNo ? eightDigits(track.nextNo - 1) : '',
  UseStatus: track.state === 'active' ? IN_USE : STOPPED,
  Number: Math.ceil((track.endNo - track.startNo + 1) / BOOKLET),
});

async function findTracks({ store }: Context, query: TrackQuery): Promise<Answer[]> {
  const { InvoiceYear, InvoiceTerm, UseStatus, InvType = 7, InvoiceHeader } = query;
  if (InvType !== 7) return [];
  const terms = InvoiceTerm ? [InvoiceTerm] : [1, 2, 3, 4, 5, 6];
  const tracks = await store.tracks.of(
    terms.map((term) => periodOfMonth(westernYear(InvoiceYear), term * 2)),
  );
  return tracks
    .filter(({ deleted, prefix }) => !deleted && prefix === (InvoiceHeader ?? prefix))
    .map(describe)
    .filter((track) => !UseStatus || track.UseStatus === UseStatus);
}

const list = defineCall<TrackQuery>('readonly', shape, async ({ context }, query) => ({
  InvoiceInfo: await findTracks(context, query),
}));

/** What the authority has allocated is known here only as the tracks that were imported. */
export const trackCalls = { GetInvoiceWordSetting: list, GetGovInvoiceWordSetting: list };
