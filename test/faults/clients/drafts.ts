import assert from 'node:assert';
import { setTimeout as sleep } from 'node:timers/promises';
import { later } from '@einvoice/core/time';
import type { Scene } from '../faults/fault';
import { until } from '../waiting';
import { saleBody } from './staff';

const DUE_AFTER_MS = 500;

interface Fate {
  /** It is given a time at which the servers issue it. */
  isTimed: boolean;
  /** What its client does meanwhile. */
  then: 'call' | 'wait' | 'delete';
}

const FATES: Record<string, Fate> = {
  'drafts issued by a call': { isTimed: false, then: 'call' },
  'drafts issued at their time': { isTimed: true, then: 'wait' },
  'drafts called for as their time came': { isTimed: true, then: 'call' },
  'drafts deleted': { isTimed: false, then: 'delete' },
  'drafts deleted, or not, as their time came': { isTimed: true, then: 'delete' },
};

/** Holds a sale, and sees it to its end. A deleted draft enters no journal, so it may have no invoice. */
export async function useDraft({ staff, client, clock, random, fleet }: Scene) {
  const name = random.pick(Object.keys(FATES));
  const { isTimed, then } = FATES[name];
  const purchase = staff.newPurchase('draft');
  const { seller } = purchase;
  const issueAt = isTimed ? later(clock(), DUE_AFTER_MS) : null;
  const { status, body: draft } = await client.insist({
    path: 'drafts',
    body: JSON.stringify({ ...saleBody(purchase), issueAt }),
    idempotencyKey: `draft ${purchase.total}`,
    seller,
  });
  assert(status < 300, `A draft was refused: ${draft.detail}`);
  const path = `drafts/${draft.id}`;
  if (isTimed) await sleep(DUE_AFTER_MS);

  if (then === 'call') {
    const servers = [undefined, random.pick(fleet.all)];
    await staff.sell({ purchase, path: `${path}/issue`, body: '{}' }, servers);
  } else if (then === 'wait') {
    const id = await until(async () => (await client.get(path, seller)).invoiceId, 250);
    assert(id, `Draft ${draft.id} was not issued at its time`);
    await staff.noteInvoices(purchase, [id]);
  } else {
    const { status, body } = await client.insist({ path, method: 'DELETE', seller });
    assert(status < 300 || (isTimed && body.invoiceId), `A draft was not deleted: ${body.detail}`);
    if (body.invoiceId) await staff.noteInvoices(purchase, [body.invoiceId]);
  }
  staff.done.add(name);
}
