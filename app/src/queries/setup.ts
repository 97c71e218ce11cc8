import type { Checkup, Setup, SetupChanges, TestMail } from '@einvoice/core/api/setup';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAction, type Action } from './action';
import { useBackend, useServerQuery } from './server-query';

const POLL_MS = 10_000;

/** Followed while it is shown, so that a step ticks itself. */
export const useSetup = (): UseQueryResult<Setup> =>
  useServerQuery(['setup'], (backend) => backend.getSetup({}), { refetchInterval: POLL_MS });

export function useChangeSetup(onDone?: () => void): Action<SetupChanges> {
  const backend = useBackend();
  return useAction((body) => backend.changeSetup({ body }), onDone);
}

export function useSendTestMail(onDone: (result: TestMail) => void): Action {
  const backend = useBackend();
  return useAction(() => backend.sendTestMail({}), onDone);
}

/** It calls the printers, the mail server and the authority, so it is read only on opening and on request. */
export const useCheckup = (): UseQueryResult<Checkup> =>
  useServerQuery(['checkup'], (backend) => backend.getCheckup({}), {
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    meta: { ownWritesOnly: true },
  });
