import { isSameYear } from '@einvoice/core/allowances/outside/identity';
import type { OutsideAllowanceRequest, OutsideInvoice } from '@einvoice/core/api/outside-invoice';
import { isInvoiceNumber } from '@einvoice/core/invoice-number';
import { isDate } from '@einvoice/core/time';
import type { UseQueryResult } from '@tanstack/react-query';
import { useAction, type Action } from './action';
import { useBackend, useServerQuery } from './server-query';

type Named = Pick<OutsideInvoice, 'number' | 'date'>;

const nameOf = ({ number, date }: Named): string => `${date.slice(0, 4)} ${number}`;

/** Null if it has never had an allowance here. */
export const useOutsideInvoice = ({ number, date }: Named): UseQueryResult<OutsideInvoice | null> =>
  useServerQuery(['outside-invoice', number, date], async (backend) => {
    if (!isInvoiceNumber(number) || !isDate(date)) return null;
    const { items } = await backend.listOutsideInvoices({ query: { number } });
    const found = items.find((each) => isSameYear(each.date, date));
    return found ? backend.getOutsideInvoice({ id: found.id }) : null;
  });

/** As on our own invoices, the idempotency key names the allowance's `place` among its invoice's. */
export function useOutsideRefund(
  onDone: (id: string) => void,
): Action<{ body: OutsideAllowanceRequest; place: number }> {
  const backend = useBackend();
  return useAction(
    async ({ body, place }) =>
      backend.giveOutsideAllowance({ body, key: `allowance ${nameOf(body.invoice)} ${place}` }),
    ({ id }) => onDone(id),
  );
}
