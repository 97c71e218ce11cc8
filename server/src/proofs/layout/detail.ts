import type { InvoiceDocument } from '@einvoice/core/api/invoice';
import { hideIfDonated } from '@einvoice/core/invoices/donation';
import { declared } from '@einvoice/core/invoices/pricing';
import { formatNumber } from '@einvoice/core/text';
import { taiwanDateTime } from '@einvoice/core/time';
import type { Paper } from '../paper';
import type { Block } from './block';
import { heading, itemTable, markFrame, pair, paragraph, rule, tail, type Slip } from './roll';
import { bold } from './text';
import { shownNumber, TAX_TYPE_NAMES } from './wording';

const title = (): Block => heading('交易明細', bold(32), 48);

/** Whose it is. */
function* orderAndAddress({ invoice, postTo }: Paper): Slip {
  if (invoice.orderId)
    yield* paragraph(`訂單編號 ${hideIfDonated(invoice, invoice.orderId)}`, 'centre');
  if (!postTo) return;
  yield rule();
  if (postTo.recipient) yield* paragraph(`收件人：${postTo.recipient}`);
  yield* paragraph(`地址：${postTo.address}`);
  if (postTo.phone) yield* paragraph(`電話：${postTo.phone}`);
}

function* linesAndTotals(invoice: InvoiceDocument): Slip {
  const { items, ...amounts } = declared(invoice);
  yield* itemTable(items, '金額');
  if (invoice.type === 'B2B') {
    yield* pair('應稅銷售額', formatNumber(amounts.taxableAmount));
    yield* pair('免稅銷售額', formatNumber(amounts.exemptAmount));
    yield* pair('零稅率銷售額', formatNumber(amounts.zeroRatedAmount));
    yield* pair('稅額', formatNumber(amounts.taxAmount));
  }
  yield* pair('總計', formatNumber(amounts.totalAmount));
  yield* pair('課稅別', TAX_TYPE_NAMES[invoice.taxType]);
  if (invoice.remark) yield* paragraph(`備註：${hideIfDonated(invoice, invoice.remark)}`);
  yield tail();
}

/** The transaction detail that continues a business buyer's proof. */
export function* attachedDetail(paper: Paper): Slip {
  yield title();
  yield* orderAndAddress(paper);
  yield* linesAndTotals(paper.invoice);
}

/** The transaction detail on a slip of its own, which has to name its invoice. */
export function* detailSlip(paper: Paper): Slip {
  const { invoice, seller, marks } = paper;
  yield* markFrame(marks);
  yield title();
  yield* paragraph(seller.name, 'centre');
  yield* paragraph(taiwanDateTime(invoice.issuedAt), 'centre');
  yield* paragraph(`發票號碼 ${shownNumber(invoice)}`, 'centre');
  if (invoice.donationCode) yield* paragraph(`捐贈碼 ${invoice.donationCode}`, 'centre');
  yield* orderAndAddress(paper);
  yield* linesAndTotals(invoice);
}
