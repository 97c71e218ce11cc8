import assert from 'node:assert';
import type { ImportOrder } from '@einvoice/core/api/import';
import { TEMPLATE_TITLES } from '@einvoice/core/imports/template';
import { chunks } from '../../../dev/turnkey/records';
import type { Scene } from '../faults/fault';
import { orderIdOf, type Party, type Purchase } from '../journal';
import { drain } from '../waiting';

const LOOK_UPS_AT_ONCE = 8;

const { orderId, description, quantity, unitPrice, buyerEmail } = TEMPLATE_TITLES;
const orderFile = (purchases: Purchase[]) =>
  [
    [orderId, description, quantity, unitPrice, buyerEmail],
    ...purchases.map((one) => [orderIdOf(one), '拿鐵', 1, one.total, one.buyerEmail]),
  ].join('\r\n');

/** Uploads the file, confirms it twice at once, and gives its orders when it is done. */
async function bring(scene: Scene, seller: Party, file: string): Promise<ImportOrder[]> {
  const { client, staff } = scene;
  const upload = await client.insist({ path: 'imports', body: file, type: 'text/csv', seller });
  assert(upload.status < 300, `A file was refused: ${upload.body.detail}`);
  const path = `imports/${upload.body.id}`;

  const untilPast = (state: string) =>
    drain(async () => {
      const now = await client.get(path, seller);
      return now.state === state ? now.ready + 1 : 0;
    });
  await untilPast('reading');
  await Promise.all([1, 2].map(() => client.insist({ path: `${path}/issue`, body: '{}', seller })));
  await untilPast('issuing');

  const { state, code, ready, issued, failure } = await client.get(path, seller);
  // The leap to a period's end has made the preview expire.
  if (code === 'not_found') return bring(scene, seller, file);
  const standing = JSON.stringify({ ready, issued, failure });
  assert(state === 'done', `Import ${upload.body.id} stayed ${state}: ${standing}`);
  staff.done.add('imports, each confirmed twice');
  return Array.fromAsync(client.each<ImportOrder>(`${path}/orders`, seller));
}

/** Imports so many orders. Now and then, two people bring the same file at once. */
export async function importOrders(scene: Scene, count: number) {
  const { staff, random, sellers } = scene;
  const seller = random.pick(sellers);
  const purchases = Array.from({ length: count }, () => staff.newPurchase('import', seller));
  const people = random.pick([[1], [1], [1, 2]]);
  const results = await Promise.all(people.map(() => bring(scene, seller, orderFile(purchases))));
  if (people.length > 1) staff.done.add('files brought twice at once');

  const byOrder = Map.groupBy(results.flat(), (order) => order.orderId);
  for (const some of chunks(purchases, LOOK_UPS_AT_ONCE)) {
    await Promise.all(
      some.map((purchase) => {
        const ids = byOrder.get(orderIdOf(purchase))?.map(({ invoiceId }) => invoiceId);
        assert(ids?.every(Boolean), `Order ${orderIdOf(purchase)} got no invoice`);
        return staff.noteInvoices(purchase, ids);
      }),
    );
  }
}
