import { formatNumber } from '@einvoice/core/text';
import { taiwanDate } from '@einvoice/core/time';
import type { AllowancePaper } from '../paper';
import { block, mm } from './block';
import { heading, itemTable, markFrame, pair, paragraph, rule, tail, type Slip } from './roll';
import { bold, regular } from './text';
import { lineName, shownNumber, TAX_TYPE_NAMES } from './wording';

/** The slip that a buyer signs for a refund. */
export function* allowanceSlip({ invoice, allowance, seller, marks }: AllowancePaper): Slip {
  const netLines = allowance.items.map((line) => ({
    ...line,
    description: lineName(line),
    amount: line.amount - line.taxAmount,
  }));
  const taxTypes = new Set(netLines.map(({ taxType }) => TAX_TYPE_NAMES[taxType]));

  yield* markFrame(marks);
  yield heading('電子發票銷貨退回、進貨', bold(32), 44);
  yield heading('退出或折讓證明單證明聯', bold(32), 44);
  yield heading(taiwanDate(allowance.issuedAt), regular(30), 48);
  yield* pair('賣方統編', seller.taxId);
  yield* pair('賣方名稱', seller.name);
  yield* pair('發票開立日期', taiwanDate(invoice.issuedAt));
  yield* pair('發票號碼', shownNumber(invoice));
  yield* pair('買方統編', invoice.buyerTaxId ?? '');
  yield* pair('買方名稱', (invoice.type === 'B2B' && invoice.buyerName) || '');
  yield* pair('折讓單號', allowance.number);
  yield* itemTable(netLines, '未稅金額');
  yield* pair('課稅別', [...taxTypes].join('、'));
  yield* pair('營業稅額合計', formatNumber(allowance.taxAmount));
  yield* pair('未稅金額合計', formatNumber(allowance.salesAmount));
  yield* pair('含稅總計', formatNumber(allowance.totalAmount));
  yield block(mm(8));
  yield* paragraph('簽收人');
  yield rule();
  yield tail();
}
