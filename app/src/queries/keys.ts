import type { ApiKey, KeyRequest, NewKey } from '@einvoice/core/api/key';
import { MAX_PAGE_SIZE } from '@einvoice/core/api/page';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Backend } from '../backend/backend';
import { useDevice, useSession } from '../state';
import { amendConnection } from '../state/connection';
import { useAction, type Action } from './action';
import { useCan, useHealth } from './health';
import { readAllPages, useBackend, useServerQuery } from './server-query';

/** The oldest key of all may still be live, so no page can wait until it is scrolled to. */
const readAllKeys = (backend: Backend): Promise<ApiKey[]> =>
  readAllPages((cursor) => backend.listKeys({ query: { cursor, limit: MAX_PAGE_SIZE } }));

/** The role is in the query key, so an administrator's list goes when a lesser key connects. */
export const useKeys = (): UseQueryResult<ApiKey[]> =>
  useServerQuery(['keys', useCan('admin')], readAllKeys);

export function useCreateKey(request: KeyRequest, onDone: (created: NewKey) => void): Action {
  const backend = useBackend();
  return useAction(() => backend.createKey({ body: request }), onDone);
}

/** If the key is this device's own, the device goes on with the new one. */
export function useRotateKey({ id, name }: ApiKey, onRotated: (rotated: NewKey) => void): Action {
  const { backend, credentials } = useSession();
  const device = useDevice();
  const own = name === useHealth().keyName;
  return useAction(async () => {
    const rotated = await backend.rotateKey({ id });
    // First, so that the new key shows even if the device fails to save it.
    onRotated(rotated);
    if (own && credentials) await amendConnection(device, credentials, { apiKey: rotated.key });
  });
}

export function useRevokeKey(id: string, onDone: () => void): Action {
  const backend = useBackend();
  return useAction(() => backend.revokeKey({ id }), onDone);
}
