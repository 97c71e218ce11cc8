import type { Allowance } from '@einvoice/core/api/allowance';
import type { Invoice } from '@einvoice/core/api/invoice';
import type {
  Message,
  MessageQuery,
  ReconciledDay,
  ResendReport,
  Settlement,
  TransmissionSummary,
} from '@einvoice/core/api/message';
import { MAX_PAGE_SIZE, type Page } from '@einvoice/core/api/page';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Backend } from '../backend/backend';
import { useDevice } from '../state';
import { useAction, type Action } from './action';
import { useBackend, usePagedQuery, useServerQuery, type PagedQuery } from './server-query';

const POLLED = { refetchInterval: 5_000 };
const FAILURES_SHOWN = 10;

export interface Overview {
  summary: TransmissionSummary;
  failures: Page<Message>;
}

async function readOverview(backend: Backend): Promise<Overview> {
  const [summary, failures] = await Promise.all([
    backend.getTransmissionSummary({}),
    backend.listMessages({ query: { state: 'failed', limit: FAILURES_SHOWN } }),
  ]);
  return { summary, failures };
}

export const useTransmissionOverview = (): UseQueryResult<Overview> =>
  useServerQuery(['transmission'], readOverview, POLLED);

export const useMessages = (filters: MessageQuery): PagedQuery<Message> =>
  usePagedQuery(['messages', filters], (backend, cursor) =>
    backend.listMessages({ query: { ...filters, cursor } }),
  );

export const useReconciledDays = (): PagedQuery<ReconciledDay> =>
  usePagedQuery(['days'], (backend, cursor) => backend.listSendingDays({ query: { cursor } }));

/** The invoice's own messages, oldest first. Whatever changes one adds to the invoice's history. */
export function useInvoiceMessages({ id, events }: Invoice): Message[] {
  const { data = [] } = useServerQuery(
    ['invoice-messages', id, events.length],
    async (backend) => {
      const query = { invoiceId: id, oldestFirst: true, limit: MAX_PAGE_SIZE };
      return (await backend.listMessages({ query })).items.filter(
        ({ allowanceId }) => !allowanceId,
      );
    },
    { placeholderData: (earlier) => earlier?.filter(({ invoiceId }) => invoiceId === id) },
  );
  return data;
}

export const useAllowanceMessages = ({ id, invoiceId }: Allowance): UseQueryResult<Message[]> =>
  useServerQuery(
    ['allowance-messages', id],
    async (backend) => {
      const { items } = await backend.listMessages({ query: { invoiceId, limit: MAX_PAGE_SIZE } });
      return items.filter(({ allowanceId }) => allowanceId === id);
    },
    POLLED,
  );

export type Document = Invoice | Allowance;

/** The invoice or allowance that a message is about. A blank report has none. */
export const useDocument = ({
  id,
  invoiceId,
  allowanceId,
}: Message): UseQueryResult<Document | null> =>
  useServerQuery<Document | null>(['message-document', id], async (backend) => {
    if (allowanceId) return backend.getAllowance({ id: allowanceId });
    return invoiceId ? backend.getInvoice({ id: invoiceId }) : null;
  });

export function useSaveMessageXml(id: string): Action {
  const backend = useBackend();
  const device = useDevice();
  return useAction(async () =>
    device.save({ ...(await backend.getTransmissionMessagesXml({ id })), name: 'message.xml' }),
  );
}

/** It runs with a new reason, for a message that states one. */
export function useResendMessage(id: string, onDone: () => void): Action<string | undefined> {
  const backend = useBackend();
  return useAction((reason) => backend.resendMessage({ id, body: { reason } }), onDone);
}

/** For a `ConfirmButton`, which makes an action of it. */
export function useResendAll(): () => Promise<ResendReport> {
  const backend = useBackend();
  return () => backend.resendAll({});
}

/** It runs with the administrator's note. */
export function useSettleMessage(
  id: string,
  as: Settlement['as'],
  onDone: () => void,
): Action<string> {
  const backend = useBackend();
  return useAction((note) => backend.settleMessage({ id, body: { as, note } }), onDone);
}
