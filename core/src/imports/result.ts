import type { ImportOrder, OrderState, SkipReason } from '../api/import';
import type { Sale } from '../api/invoice';
import { asText, type Columns } from '../spreadsheets/columns';
import { describeRowError } from './row-errors';
import { RESULT_TITLES } from './template';

type ResultRow = Pick<
  ImportOrder,
  'orderId' | 'invoiceNumber' | 'state' | 'skipReason' | 'errors'
> & { position: number; sale: Pick<Sale, 'totalAmount'> | null };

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
  lost: '已開立，但發票在還原備份時遺失',
  stopped: '匯入已停止',
  cancelled: '訂單已取消',
  unpaid: '訂單尚未付款',
  refunded: '訂單已全額退款',
  marketplace: '由電商平台開立',
  invoiced_elsewhere: '已在其他系統開立',
};

const why = ({ skipReason, errors }: ResultRow): string =>
  skipReason && errors.length === 0
    ? SKIPS[skipReason]
    : errors
        .map((error) => `第 ${error.row} 列 ${error.field}：${describeRowError(error, 'zh')}`)
        .join(' ');

export const RESULT_COLUMNS: Columns<ResultRow> = {
  [RESULT_TITLES.orderId]: ({ orderId }) => asText(orderId),
  [RESULT_TITLES.invoiceNumber]: ({ invoiceNumber }) => invoiceNumber,
  [RESULT_TITLES.state]: ({ state }) => STATES[state],
  [RESULT_TITLES.reason]: why,
  [RESULT_TITLES.total]: ({ sale }) => sale?.totalAmount ?? null,
  [RESULT_TITLES.row]: ({ position }) => position,
};
