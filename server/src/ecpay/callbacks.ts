import { text } from 'node:stream/consumers';
import { DRAFT_STATES } from '@einvoice/core/api/draft';
import { taiwanDate, taiwanDateTime, taiwanTime } from '@einvoice/core/time';
import { forSellerWithId, type Context, type ServerContext } from '../context';
import { postTo } from '../http/outbound';
import type { NoticeQueues } from '../notices/queues';
import type { Pass } from '../scheduler/job';
import type { Schedule } from '../scheduler/scheduler';
import type { DueCallback } from '../store/ecpay/callbacks';
import { allowedAddress } from './callback-address';
import { KEEPS_TRYING } from './faults';
import { remainderOf } from './invoice-fields';

const PATIENCE_MS = 10_000;
const QUEUED_AT_ONCE = 100;

type Form = Record<string, string>;

/** Null for a failure that has been overtaken. */
async function draftForm({ store }: Context, callback: DueCallback): Promise<Form | null> {
  const { state, orderId, invoiceId } = await store.drafts.getHead(callback.id);
  if (state !== callback.state) return null;
  const form = { inv_mer_id: callback.merchantId, od_sob: orderId ?? '' };
  if (state === 'dropped') return { ...form, inv_error: '這張待開立的發票在 App 中被取消了。' };
  if (!invoiceId) {
    return { ...form, inv_error: `發票暫時開不出來，原因請見 App 的「提醒」。${KEEPS_TRYING}` };
  }
  const { number, issuedAt, randomCode } = await store.invoices.getHead(invoiceId);
  return {
    ...form,
    invoicenumber: number,
    invoicedate: taiwanDate(issuedAt),
    invoicetime: taiwanTime(issuedAt),
    invoicecode: randomCode,
  };
}

async function offerForm(context: Context, { id }: DueCallback): Promise<Form> {
  const { offers, invoices, allowances } = context.store;
  const { state, invoiceId, allowanceNumber } = await offers.get(id);
  const invoice = await invoices.getHead(invoiceId);
  const form = { IA_Allow_No: allowanceNumber ?? '', IA_Invoice_No: invoice.number };
  if (state !== 'agreed') return { RtnCode: '0', RtnMsg: `折讓未成立（${state}）`, ...form };
  return {
    RtnCode: '1',
    RtnMsg: '成功',
    ...form,
    IA_Date: taiwanDateTime((await allowances.getHead(id)).issuedAt),
    IA_Remain_Allowance_Amt: String(await remainderOf(context, invoice)),
  };
}

async function deliver(server: ServerContext, callback: DueCallback): Promise<void> {
  const context = await forSellerWithId(server, callback.sellerId);
  const isDraft = DRAFT_STATES.some((state) => state === callback.state);
  const name = isDraft ? 'NotifyURL' : 'ReturnURL';
  const form = await (isDraft ? draftForm : offerForm)(context, callback);
  if (!form) return;
  const url = allowedAddress(server.settings, callback.url);
  if (!url) throw new Error(`${name} is no longer under CALLBACK_ORIGINS`);

  const response = await postTo(url, {
    name,
    patienceMs: PATIENCE_MS,
    body: new URLSearchParams(form),
  });
  const answer = await text(response.body);
  if (!response.ok) throw new Error(`${name} answered ${response.status}`);
  // Shops acknowledge only an invoice. One notes a failure and answers `0|`, and would note each repeat.
  if (form.invoicenumber && !answer.includes('1|OK'))
    throw new Error(`${name} did not answer 1|OK`);
}

/** Tells shops what has become of their delayed invoices and offers, at least once. */
export async function useCallbacks(
  server: ServerContext,
  queues?: NoticeQueues,
): Promise<Schedule[]> {
  const { settings, store } = server;
  if (!queues || settings.callbackOrigins.length === 0) return [];
  const enqueue = await queues.open<DueCallback>({
    name: 'ecpay-callbacks',
    atOnce: 4,
    deliver: (callback) => deliver(server, callback),
  });

  async function queueDue(pass: Pass): Promise<void> {
    const queued = await store.transaction(async (trx) => {
      const due = await trx.allSellers.ecpayCallbacks.takeDue(QUEUED_AT_ONCE);
      await enqueue(trx, due);
      return due.length;
    });
    if (queued === QUEUED_AT_ONCE && !pass.signal.aborted) await queueDue(pass);
  }
  return [{ name: 'callbacks', everyMs: settings.turnkey.pollMs, jobs: [queueDue] }];
}
