import type { Invoice } from '@einvoice/core/api/invoice';
import type { Message } from '@einvoice/core/api/message';
import { MAX_PAGE_SIZE } from '@einvoice/core/api/page';
import { useServerQuery } from '../../state';

/** The invoice's own messages, oldest first. Whatever changes one adds to the invoice's history. */
export function useInvoiceMessages({ id, events }: Invoice): Message[] {
  const { data = [] } = useServerQuery(
    ['invoice-messages', id, events.length],
    async (backend) => {
      const query = { invoiceId: id, oldestFirst: true, limit: MAX_PAGE_SIZE };
      return (await backend.messages(query)).items.filter(({ allowanceId }) => !allowanceId);
    },
    { placeholderData: (earlier) => earlier?.filter(({ invoiceId }) => invoiceId === id) },
  );
  return data;
}
