import type { PeriodFile, PeriodReport } from '@einvoice/core/api/period';
import type { VoidTerms } from '@einvoice/core/invoices/voiding';
import { addPeriods } from '@einvoice/core/period';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { fileAt } from '../backend/backend';
import { useDevice } from '../state';
import { useAction, type Action } from './action';
import { useHealth } from './health';
import { useBackend, useServerQuery } from './server-query';

const POLL_MS = 5_000;

export const usePeriodReport = (period: string): UseQueryResult<PeriodReport> =>
  useServerQuery(['period', period], (backend) => backend.getPeriod({ period }), {
    refetchInterval: POLL_MS,
  });

/** What the server will go by, if a document of this period is voided. */
export function useVoidTerms(period: string): VoidTerms {
  const { role, features, currentPeriod } = useHealth();
  const { data } = useServerQuery(['period', period], (backend) => backend.getPeriod({ period }), {
    enabled: period === addPeriods(currentPeriod, -1),
  });
  return { role, voidUntil: features.voidUntil, filedAt: data?.filedAt ?? null };
}

export function useClosePeriod(period: string, onDone: () => void): Action {
  const backend = useBackend();
  return useAction(() => backend.closePeriod({ period }), onDone);
}

/** `savedAs` is the file's name, once the device has taken it. */
export function useSavePeriodFile(period: string): Action<PeriodFile> & { savedAs: string | null } {
  const backend = useBackend();
  const device = useDevice();
  const [savedAs, setSavedAs] = useState<string | null>(null);
  const save = useAction(async (name: PeriodFile) => {
    setSavedAs(null);
    const file = await backend[fileAt(`/periods/:period/${name}`)]({ period });
    if ((await device.save(file)) === 'done') setSavedAs(file.name);
  });
  return { ...save, savedAs };
}
