import { RESULT_COLUMNS } from '@einvoice/core/imports/result';
import { csv } from '../spreadsheets/csv';
import type { OrderRow } from '../store/imports/orders';

export const resultCsv = (orders: AsyncIterable<OrderRow>): AsyncIterable<string> =>
  csv(RESULT_COLUMNS, orders);
