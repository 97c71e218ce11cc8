import type { OrderState, SkipReason } from '@einvoice/core/api/import';
import { describeRowError } from '@einvoice/core/imports/row-errors';
import { RESULT_TITLES } from '@einvoice/core/imports/template';
import { asText, csv, type Columns } from '../spreadsheets/csv';
import type { OrderRow } from '../store/imports/orders';

const STATES: Record<OrderState, string> = {
  ready: '尚未開立',
  skipped: '略過',
  differing: '與發票不符',
  faulty: '資料有誤',
  issued: '已開立',
};

const SKIPS: Record<SkipReason, string> = {
  invoiced: '先前已開立',
  held: '已有暫存發票',
  stopped: '匯入已停止',
  cancelled: '訂單已取消',
  unpaid: '訂單尚未付款',
  refunded: '訂單已全額退款',
  marketplace: '由平台開立',
  invoiced_elsewhere: '已在其他系統開立',
};

const why = ({ skipReason, errors }: OrderRow): string =>
  skipReason && errors.length === 0
    ? SKIPS[skipReason]
    : errors
        .map((error) => `第 ${error.row} 列 ${error.field}：${describeRowError(error, 'zh')}`)
        .join(' ');

const COLUMNS: Columns<OrderRow> = {
  [RESULT_TITLES.orderId]: ({ orderId }) => asText(orderId),
  [RESULT_TITLES.invoiceNumber]: ({ invoiceNumber }) => invoiceNumber,
  [RESULT_TITLES.state]: ({ state }) => STATES[state],
  [RESULT_TITLES.reason]: why,
  [RESULT_TITLES.total]: ({ sale }) => sale?.totalAmount ?? null,
  [RESULT_TITLES.row]: ({ position }) => position,
};

export const resultCsv = (orders: AsyncIterable<OrderRow>): AsyncIterable<string> =>
  csv(COLUMNS, orders);
