import assert from 'node:assert';
import type { MessageType } from '@einvoice/core/api/message';
import { outsideHeading, type InvoiceHeading } from '@einvoice/core/invoices/heading';
import { issuesInvoice } from '@einvoice/core/transmission/message-kinds';
import type { KnownSeller } from '../../context';
import { allowanceXml } from '../../mig/allowance';
import { allowanceVoidXml, annulXml, voidXml } from '../../mig/cancellation';
import { issueXml } from '../../mig/invoice';
import { blankXml, shareXml } from '../../mig/reports';
import type { MessageDraft } from '../../outbox/queue';
import { asOf, type VersionHead } from '../../store/invoices/versions';
import { sellerAsIssued } from '../../store/sellers';
import type { Tables } from '../../store/store';

type XmlWriter = (message: MessageDraft) => string;

/** Loads the messages' invoices or allowances, and gives a function that finds each one's. */
async function loader<Row extends { id: string }>(
  messages: MessageDraft[],
  key: 'invoiceId' | 'allowanceId',
  load: (ids: string[]) => Promise<Row[]>,
): Promise<(message: MessageDraft) => Row> {
  const rows = await load(messages.flatMap((message) => message[key] ?? []));
  const found = new Map<string | null, Row>(rows.map((row) => [row.id, row]));
  return (message) => found.get(message[key]) ?? assert.fail(`No document ${message[key]}`);
}

/** Gives a function that finds each message's invoice, in the version that the message is about. */
async function invoiceLoader<Row extends { id: string }>(
  messages: MessageDraft[],
  load: (ids: string[]) => Promise<Row[]>,
  loadVersions: (ids: string[]) => Promise<VersionHead[]>,
): Promise<(message: MessageDraft) => Row> {
  const current = await loader(messages, 'invoiceId', load);
  const ids = messages.flatMap(({ versionId }) => versionId ?? []);
  const versions = ids.length > 0 ? await loadVersions(ids) : [];
  return (message) =>
    asOf(
      current(message),
      versions.find(({ id }) => id === message.versionId),
    );
}

function cancellation({ content, createdAt }: MessageDraft): { reason: string; at: string } {
  assert(content && 'reason' in content);
  return { reason: content.reason, at: createdAt };
}

/** Loads the messages' documents, and gives a function that writes each one's XML. */
export async function xmlWriter(
  store: Tables,
  seller: KnownSeller,
  messages: MessageDraft[],
): Promise<XmlWriter> {
  // Only an invoice's own message needs its lines, which may be megabytes.
  const { issues = [], others = [] } = Object.groupBy(messages, ({ type }) =>
    issuesInvoice(type) ? 'issues' : 'others',
  );
  const [withLines, invoice, allowance] = await Promise.all([
    invoiceLoader(
      issues,
      (ids) => store.invoices.withIds(ids),
      (ids) => store.invoiceVersions.withIds(ids),
    ),
    invoiceLoader(
      others,
      (ids) => store.invoices.heads(ids),
      (ids) => store.invoiceVersions.heads(ids),
    ),
    loader(others, 'allowanceId', (ids) => store.allowances.withIds(ids)),
  ]);
  function refunded(message: MessageDraft): InvoiceHeading {
    const { outsideInvoice } = allowance(message);
    return outsideInvoice ? outsideHeading(outsideInvoice) : invoice(message);
  }
  const writers: Record<MessageType, XmlWriter> = {
    F0401: (it) => issueXml(sellerAsIssued(seller, withLines(it)), withLines(it)),
    F0501: (it) => voidXml(seller, invoice(it), cancellation(it)),
    F0701: (it) => annulXml(seller, invoice(it), cancellation(it)),
    G0401: (it) => allowanceXml(sellerAsIssued(seller, allowance(it)), refunded(it), allowance(it)),
    G0501: (it) => allowanceVoidXml(seller, refunded(it), allowance(it), cancellation(it)),
    E0402: ({ content }) => {
      assert(content && 'ranges' in content);
      return blankXml({ ...seller, headTaxId: content.assignedBy ?? seller.headTaxId }, content);
    },
    E0401: ({ content }) => {
      assert(content && 'parts' in content);
      return shareXml(seller.taxId, content);
    },
  };
  return (message) => writers[message.type](message);
}
