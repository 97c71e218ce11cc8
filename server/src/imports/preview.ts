import { buffer } from 'node:stream/consumers';
import { count, noCounts } from '@einvoice/core/imports/counts';
import { Refusal } from '@einvoice/core/refusal';
import { forSellerWithId, type Context, type ServerContext } from '../context';
import { featuresOf } from '../features';
import { readOrderFile, type ReadOrder } from '../order-files/reading';
import { eachInTurn, type Pass } from '../scheduler/job';
import type { ImportHead, ImportRow } from '../store/imports/imports';
import type { OrderRow } from '../store/imports/orders';
import type { OrderUse } from '../store/orders';
import type { Transaction } from '../store/store';
import { withErrorsOf } from './errors';
import { ifDiffering, ifLost, lossesOf, usesOf } from './order-uses';

type PreviewedOrder = Omit<OrderRow, 'importId' | 'sellerId'>;

/** An order that has its invoice is skipped even if its rows are faulty, since nobody need mend them. */
function preview({ row, orderId, sale, ...read }: ReadOrder, use?: OrderUse): PreviewedOrder {
  const live = use?.invoice?.status === 'issued' ? use.invoice : null;
  const skipReason = live ? 'invoiced' : use?.draftId ? 'held' : read.skipReason;
  const state = skipReason ? 'skipped' : sale ? 'ready' : 'faulty';
  return {
    position: row,
    orderId,
    state,
    skipReason,
    errors: skipReason ? [] : read.errors,
    sale,
    invoiceId: live?.id ?? null,
    invoiceNumber: live?.number ?? null,
    voidedNumber: state === 'ready' ? (use?.invoice?.number ?? null) : null,
  };
}

/** Ends a reading whose import has been answered or discarded, or is being read by another server. */
class Overtaken extends Error {}

async function readImport(
  { store, settings }: Context,
  { id }: ImportHead,
  { signal }: Pass,
): Promise<void> {
  const started = await store.transaction(async (trx) => {
    const row = await trx.imports.startReading(id);
    if (row) await trx.importOrders.clear(id);
    return row;
  });
  if (!started) return;
  const write = (work: (trx: Transaction) => Promise<void>): Promise<void> =>
    store.transaction(async (trx) => {
      if (!(await trx.imports.lockReading(id, started.reading))) throw new Overtaken();
      await work(trx);
    });

  const found = { ...noCounts(), voidedBefore: 0, errors: [] as ImportRow['errors'] };
  async function take(read: ReadOrder[]): Promise<void> {
    signal.throwIfAborted();
    const uses = await usesOf(store, read);
    const losses = await lossesOf(store, read);
    const invoices = await store.orders.outlines(uses.flatMap((use) => use?.invoice?.id ?? []));
    const orders = read.map((order, at) => {
      const shown = preview(order, uses[at]);
      const overridden =
        ifLost(order, shown, losses[at]) ?? ifDiffering(order, invoices.get(shown.invoiceId));
      return { importId: id, ...shown, ...overridden };
    });
    for (const order of orders) count(found, order);
    found.voidedBefore += orders.filter(({ voidedNumber }) => voidedNumber).length;
    found.errors = withErrorsOf(found.errors, orders);
    await write((trx) => trx.importOrders.add(orders));
  }

  const job = {
    bytes: await buffer(store.imports.bytes(id)),
    choices: started.choices,
    remembered: await store.importChoices.byKind(),
    rules: featuresOf(settings),
    zeroTaxReason: settings.zeroTaxReason,
  };
  try {
    const { file, kind } = await readOrderFile(job, take);
    await write(async (trx) => {
      await trx.imports.update(id, {
        ...found,
        file,
        state: file.needs ? 'needs_input' : 'previewed',
      });
      if (kind && !file.needs) await trx.importChoices.remember(kind, file.choices);
    });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const errors = (error.extras.errors ?? []).map((fault) => ({ row: null, ...fault }));
    await write(async (trx) => {
      await trx.importOrders.clear(id);
      await trx.imports.update(id, { state: 'failed', errors });
      await trx.imports.replaceBytes(id, null);
    });
  }
}

/** Turns each file that waits into a preview. A reading that was cut short starts over. */
export async function previewImports(server: ServerContext, pass: Pass): Promise<void> {
  await eachInTurn(await server.store.allSellers.imports.inState('reading'), async (waiting) => {
    const context = await forSellerWithId(server, waiting.sellerId);
    await readImport(context, waiting, pass).catch((error: unknown) => {
      if (!(error instanceof Overtaken)) throw error;
    });
  });
}
