import type { PaymentTakings, TakingsFigures } from '@einvoice/core/api/takings';
import { hyphenated } from '@einvoice/core/invoice-number';
import { PAYMENT_NAMES } from '@einvoice/core/invoices/payment';
import { formatNumber } from '@einvoice/core/text';
import { taiwanDateTime } from '@einvoice/core/time';
import type { DayClosePaper } from '../paper';
import { block, mm, type Block } from './block';
import { heading, markFrame, pair, paragraph, rule, tail, type Slip } from './roll';
import { bold } from './text';

const counted = (label: string, count: number, amount: number): Block[] =>
  pair(`${label} ${formatNumber(count)} 張`, formatNumber(amount));

const sales = ({ count, totalAmount }: TakingsFigures): Block[] =>
  counted('發票', count, totalAmount);

const allowances = ({ refundedCount, refundedAmount }: TakingsFigures): Block[] =>
  counted('折讓', refundedCount, -refundedAmount);

function* earlierVoids({
  earlierVoidedCount,
  earlierVoidedAmount,
  netAmount,
}: TakingsFigures): Slip {
  if (earlierVoidedCount === 0) return;
  yield* counted('跨日作廢', earlierVoidedCount, -earlierVoidedAmount);
  yield* pair('扣除跨日作廢後', formatNumber(netAmount - earlierVoidedAmount));
}

function* paymentSection(figures: PaymentTakings): Slip {
  yield heading(figures.payment ? PAYMENT_NAMES[figures.payment] : '未註明付款方式', bold(24), 32);
  yield* sales(figures);
  if (figures.refundedCount > 0) {
    yield* allowances(figures);
    yield* pair('淨額', formatNumber(figures.netAmount));
  }
  yield* earlierVoids(figures);
  yield rule();
}

/** The day's close (日結單). It says first that it is no invoice, and has no codes. */
export function* dayCloseSlip({
  seller,
  marks,
  date,
  till,
  close,
  printedAt,
}: DayClosePaper): Slip {
  yield heading('日結單', bold(40), 56);
  yield* markFrame([...marks, '非統一發票 不得兌獎']);
  yield block(mm(1));
  yield* paragraph(seller.name, 'centre');
  yield* pair('統一編號', seller.taxId);
  yield* pair('營業日期', date);
  yield* till ? pair('收銀機', till) : pair('範圍', '全部收銀機');
  yield* pair('起號', close.firstNumber ? hyphenated(close.firstNumber) : '無');
  yield* pair('迄號', close.lastNumber ? hyphenated(close.lastNumber) : '無');
  yield rule();
  yield* sales(close);
  yield* allowances(close);
  yield* pair('淨額（含稅）', formatNumber(close.netAmount), bold(24));
  yield rule();
  yield* counted('作廢', close.voidedCount, close.voidedAmount);
  if (close.voidedRefundCount > 0)
    yield* counted('折讓作廢', close.voidedRefundCount, close.voidedRefundAmount);
  yield* paragraph('作廢金額不列入淨額');
  yield* earlierVoids(close);
  yield rule();
  if (close.payments.some(({ payment }) => payment)) {
    for (const figures of close.payments) yield* paymentSection(figures);
  }
  yield* pair('列印時間', taiwanDateTime(printedAt));
  yield tail();
}
