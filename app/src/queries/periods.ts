import type { ExportFile, ExportRange } from '@einvoice/core/api/export';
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
  // A late void is offered only once the period is known not to be filed.
  const voidUntil = data ? features.voidUntil : 'period_end';
  return { role, voidUntil, filedAt: data?.filedAt ?? null };
}

export function useClosePeriod(period: string, onDone: () => void): Action {
  const backend = useBackend();
  return useAction(() => backend.closePeriod({ period }), onDone);
}

/** For `ConfirmButton`s, which make actions of them. */
export function useFiling(period: string): Record<'mark' | 'unmark', () => Promise<PeriodReport>> {
  const backend = useBackend();
  return {
    mark: () => backend.markFiled({ period }),
    unmark: () => backend.unmarkFiled({ period }),
  };
}

/** It runs with the count of changes that the administrator has seen. */
export function useAcknowledgeChanges(
  period: string,
  onDone: (report: PeriodReport) => void,
): Action<number> {
  const backend = useBackend();
  return useAction((count) => backend.acknowledgeChanges({ period, body: { count } }), onDone);
}

type Export = { file: PeriodFile; period: string } | { file: ExportFile; days: ExportRange };

/** `savedAs` is the file's name, once the device has taken it. */
export function useSaveExport(): Action<Export> & { savedAs: string | null } {
  const backend = useBackend();
  const device = useDevice();
  const [savedAs, setSavedAs] = useState<string | null>(null);
  const save = useAction(async (asked: Export) => {
    setSavedAs(null);
    const file = await ('period' in asked
      ? backend[fileAt(`/periods/:period/${asked.file}`)]({ period: asked.period })
      : backend[fileAt(`/exports/${asked.file}`)]({ query: asked.days }));
    if ((await device.save(file)) === 'done') setSavedAs(file.name);
  });

  function reset(): void {
    setSavedAs(null);
    if (!save.busy) save.reset();
  }

  return { ...save, savedAs, reset };
}
