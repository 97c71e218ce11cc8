import assert from 'node:assert';
import { later, MINUTE } from '@einvoice/core/time';
import { envelopeOf, readData } from '../../../dev/ecpay-client';
import type { Scene } from '../faults/fault';
import { orderIdOf, type Party, type Purchase, type Sale } from '../journal';
import { persist } from '../rig/client';

const [DONE, ORDER_TAKEN, NO_NUMBERS] = [1, 5070357, 5070350];
const [INVOICE_VOIDED, ALLOWANCE_VOIDED] = [5070453, 2000063];

const itemsOf = (amount: number) => [
  { ItemName: '拿鐵', ItemCount: 1, ItemWord: '杯', ItemPrice: amount, ItemAmount: amount },
];

/** Calls as a shop that was written for ECPay: again, until the answer is other than "busy". */
function ask({ client, clock, sellers }: Scene, seller: Party, name: string, data: object) {
  const { ecpay } = sellers.find((one) => one === seller);
  const options = { method: 'POST', headers: { 'content-type': 'application/json' } };
  const RqID = crypto.randomUUID();
  return persist(name, async () => {
    // Within 10 minutes of the servers' time, also while their clock is set back.
    const envelope = envelopeOf(ecpay, data, later(clock(), -5 * MINUTE));
    const body = JSON.stringify({ ...envelope, RqHeader: { ...envelope.RqHeader, RqID } });
    const reply = await client.send(`B2CInvoice/${name}`, options, body);
    if (!reply) return null;
    const { TransCode, Data } = reply.body;
    const answer = TransCode === DONE && readData(ecpay, Data);
    client.replies.add(`ECPay ${answer ? `RtnCode ${answer.RtnCode}` : `TransCode ${TransCode}`}`);
    if (!answer || answer.RtnCode === NO_NUMBERS) return null;
    return !`${answer.RtnMsg}`.includes('系統忙碌') && answer;
  });
}

/** A retry is refused if the first try got through, and `GetIssue` then finds the invoice. */
async function issue(scene: Scene, purchase: Purchase) {
  const { seller, total, buyerEmail } = purchase;
  const RelateNumber = orderIdOf(purchase);
  const issued = await ask(scene, seller, 'Issue', {
    ...{ RelateNumber, CustomerEmail: buyerEmail, Print: '1', Donation: '0' },
    ...{ TaxType: '1', InvType: '07', SalesAmount: total, Items: itemsOf(total) },
  });
  if (issued.RtnCode === DONE) return { number: issued.InvoiceNo, randomCode: issued.RandomNumber };
  assert(issued.RtnCode === ORDER_TAKEN, `Issue was refused: ${issued.RtnMsg}`);
  const found = await ask(scene, seller, 'GetIssue', { RelateNumber });
  assert(found.RtnCode === DONE, `${RelateNumber} is taken, and has no invoice`);
  return { number: found.IIS_Number, randomCode: found.IIS_Random_Number };
}

async function refund(scene: Scene, sale: Sale) {
  const data = { InvoiceNo: sale.number, AllowanceAmount: 1, Items: itemsOf(1) };
  const { RtnCode, RtnMsg, IA_Allow_No } = await ask(scene, sale.seller, 'Allowance', data);
  assert(RtnCode === DONE, `The Allowance on ${sale.number} was refused: ${RtnMsg}`);
  sale.allowanceNumber = `${IA_Allow_No}`;
  sale.corrections.push('G0401');
}

async function voidRefund(scene: Scene, sale: Sale) {
  const data = { InvoiceNo: sale.number, AllowanceNo: sale.allowanceNumber, Reason: '打錯' };
  const { RtnCode, RtnMsg } = await ask(scene, sale.seller, 'AllowanceInvalid', data);
  if (`${RtnMsg}`.includes('期別已經結束')) return;
  assert([DONE, ALLOWANCE_VOIDED].includes(+RtnCode), `AllowanceInvalid was refused: ${RtnMsg}`);
  sale.corrections.push('G0501');
}

async function voidInvoice(scene: Scene, sale: Sale) {
  const data = { InvoiceNo: sale.number, Reason: '打錯' };
  const { RtnCode, RtnMsg } = await ask(scene, sale.seller, 'Invalid', data);
  if (`${RtnMsg}`.includes('期別已經結束')) return;
  assert([DONE, INVOICE_VOIDED].includes(+RtnCode), `Invalid was refused: ${RtnMsg}`);
  sale.corrections.push('F0501');
  // ECPay's reply does not say whether the file was taken back.
  const { transmission, events } = await scene.client.get(`invoices/${sale.id}`, sale.seller);
  sale.withdrawn = transmission === 'pending' || events.some(({ to }) => to === 'withdrawn');
}

const SEQUELS = [[], [], [voidInvoice], [refund], [refund, voidRefund]];

/** One order of a web shop, which now and then sends it twice at once. */
export async function orderThroughEcpay(scene: Scene) {
  const { staff, client, random } = scene;
  const purchase = staff.newPurchase('ECPay');
  const answers = await Promise.all(random.pick([[1], [1, 2]]).map(() => issue(scene, purchase)));
  for (const [told] of Map.groupBy(answers, ({ number }) => number).values()) {
    // ECPay's reply has neither the invoice's id nor the milliseconds of its time.
    const { items } = await client.get(`invoices?number=${told.number}`, purchase.seller);
    assert(items.length === 1, `${told.number} is not its seller's`);
    const sale = staff.note(purchase, { ...items[0], ...told });
    // So that no till takes it up.
    sale.corrections = [];
    for (const step of random.pick(SEQUELS)) await step(scene, sale);
    for (const type of sale.corrections) staff.done.add(`ECPay calls that made a ${type}`);
  }
}
