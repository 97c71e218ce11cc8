import type { Track, TrackPart } from '@einvoice/core/api/track';
import { invoiceNumber } from '@einvoice/core/invoice-number';
import { useTexts } from '../../i18n';
import { useAction, useBackend, type Action } from '../../state';
import { toast } from '../../ui';
import { partTexts } from './part-texts';

export function useStartTrack({ id }: Track, onDone: () => void): Action<Partial<TrackPart>> {
  const t = useTexts(partTexts);
  const backend = useBackend();
  return useAction(
    ({ firstNo, lastNo }: Partial<TrackPart>) => backend.startTrack(id, firstNo, lastNo),
    ({ prefix, nextNo, remaining }) => {
      toast(remaining > 0 ? t.startsAt(invoiceNumber(prefix, nextNo)) : t.noneLeft);
      onDone();
    },
  );
}
