import assert from 'node:assert';
import type { Seller } from '@einvoice/core/api/terms';
import type { Knex } from 'knex';
import { allowances } from '../../invoices/allowances';
import { documents, summaries } from '../../invoices/queries';
import { allowanceXml } from '../../mig/allowance';
import { blankXml } from '../../mig/blank';
import { allowanceVoidXml, annulXml, voidXml } from '../../mig/cancellation';
import { issueXml } from '../../mig/invoice';
import type { MessageDraft } from '../../outbox/queue';

async function byId<Row extends { id: string }>(
  query: Knex.QueryBuilder<Row, Row[]>,
  ids: (string | null)[],
): Promise<(id: string | null) => Row> {
  const rows = (await query.whereRaw('id = any (?)', [ids.filter((id) => id !== null)])) as Row[];
  const found = new Map<string | null, Row>(rows.map((row) => [row.id, row]));
  return (id) => found.get(id) ?? assert.fail(`No document ${id}`);
}

/** Loads the messages' documents, and gives a function that writes each one's XML. */
export async function xmlWriter(
  db: Knex,
  seller: Seller,
  messages: MessageDraft[],
): Promise<(message: MessageDraft) => string> {
  // Only an invoice's own message needs its lines, which may be megabytes.
  const { issues = [], others = [] } = Object.groupBy(messages, ({ type }) =>
    type === 'F0401' ? 'issues' : 'others',
  );
  const [withLines, invoice, allowance] = await Promise.all([
    byId(
      documents(db),
      issues.map(({ invoiceId }) => invoiceId),
    ),
    byId(
      summaries(db),
      others.map(({ invoiceId }) => invoiceId),
    ),
    byId(
      allowances(db),
      messages.map(({ allowanceId }) => allowanceId),
    ),
  ]);
  return ({ type, invoiceId, allowanceId, content, createdAt: at }) => {
    if (type === 'F0401') return issueXml(seller, withLines(invoiceId));
    if (type === 'G0401') return allowanceXml(seller, invoice(invoiceId), allowance(allowanceId));
    assert(content);
    if ('ranges' in content) return blankXml(seller, content);
    const cancellation = { reason: content.reason, at };
    if (type === 'F0501') return voidXml(seller, invoice(invoiceId), cancellation);
    if (type === 'F0701') return annulXml(seller, invoice(invoiceId), cancellation);
    return allowanceVoidXml(seller, invoice(invoiceId), allowance(allowanceId), cancellation);
  };
}
