import { declared } from '@einvoice/core/invoices/pricing';
import { proofBarcode } from '@einvoice/core/invoices/proof-barcode';
import { rocPeriodLabel } from '@einvoice/core/period';
import { taiwanDateTime } from '@einvoice/core/time';
import { qrHead } from '../codes/qr-text';
import { code39, qrPair } from '../codes/symbols';
import type { Paper } from '../paper';
import { block, heightOf, mm, moved, type Block } from './block';
import { heading, LEADER, markFrame, pair, PRINT_WIDTH } from './roll';
import { bold, regular, wrap } from './text';
import { BUYER_FORMAT, shownNumber, shownRandomCode, TITLES } from './wording';

const LENGTH = mm(90);
const QR_CLEARANCE = mm(2);
const NAME_HEIGHT = 60;

/** A long name shrinks and then wraps, because the slip may not grow. */
function sellerName(name: string): Block[] {
  const roomy = wrap(name, regular(24), PRINT_WIDTH);
  const lines = roomy.length <= 2 ? roomy : wrap(name, regular(18), PRINT_WIDTH);
  const height = Math.floor(NAME_HEIGHT / lines.length);
  return lines.map((line) =>
    heading(line, regular([34, 24][lines.length - 1] ?? height - 2), height),
  );
}

function barcode({ invoice }: Paper): Block {
  const { width, boxes } = code39(proofBarcode(invoice), mm(6));
  return block(mm(7), [], moved(boxes, Math.round((PRINT_WIDTH - width) / 2), mm(1)));
}

function qrCodes({ invoice, seller, qrAesKey }: Paper): Block {
  const [left, right] = qrPair(qrHead(invoice, seller.taxId, qrAesKey), declared(invoice).items);
  const boxes = [
    ...moved(left.boxes, PRINT_WIDTH / 2 - QR_CLEARANCE - left.width, QR_CLEARANCE),
    ...moved(right.boxes, PRINT_WIDTH / 2 + QR_CLEARANCE, QR_CLEARANCE),
  ];
  return block(left.width + 2 * QR_CLEARANCE, [], boxes);
}

/**
 * The authority's format 1 (格式一), whose lines and their order are fixed. The sizes make the ink
 * of the three headings at least 5 mm high, and that of the rest 2 mm.
 */
export function proof(paper: Paper): Block[] {
  const { invoice, seller, isPreview } = paper;
  const isBusiness = invoice.type === 'B2B';
  const marks = markFrame(paper.marks);
  const blocks = [
    ...sellerName(seller.name),
    heading(TITLES[paper.copy], bold(48), 54),
    // At the foot, a preview's marks could be trimmed off to leave an exact original.
    ...(isPreview ? marks : []),
    heading(rocPeriodLabel(invoice.period), bold(55), 58),
    heading(shownNumber(invoice), bold(55), 54),
    ...pair(taiwanDateTime(invoice.issuedAt), isBusiness ? `格式${BUYER_FORMAT}` : ''),
    ...pair(`隨機碼${shownRandomCode(invoice)}`, `總計${invoice.totalAmount}`),
    ...pair(`賣方${seller.taxId}`, isBusiness ? `買方${invoice.buyerTaxId}` : ''),
    barcode(paper),
    qrCodes(paper),
    ...(isPreview ? [] : marks),
  ];
  return [...blocks, block(LENGTH - LEADER - heightOf(blocks))];
}
