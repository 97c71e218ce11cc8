import type { Track, TrackPart } from '@einvoice/core/api/track';
import { invoiceNumber } from '@einvoice/core/invoice-number';
import { useTexts } from '../../i18n';
import type { Action } from '../../queries/action';
import { useStartTrack } from '../../queries/tracks';
import { toast } from '../../ui';
import { partTexts } from './part-texts';

/** Starts this server's part of a track, and says which number comes next. */
export function useStartPart(track: Track, onDone: () => void): Action<Partial<TrackPart>> {
  const t = useTexts(partTexts);
  return useStartTrack(track, ({ prefix, nextNo, remaining }) => {
    toast(remaining > 0 ? t.startsAt(invoiceNumber(prefix, nextNo)) : t.noneLeft);
    onDone();
  });
}
