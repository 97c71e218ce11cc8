import { oneOf } from '../../http/shapes';
import type { Selection } from '../../store/ecpay/invoices';
import type { Days } from '../../store/invoice-tallies';
import type { InvoiceHead } from '../../store/invoices/columns';
import type { Tables } from '../../store/store';
import { day, defineCall, wholeNumber, type Call } from '../call';
import { badInput } from '../faults';
import { describeInvoices } from '../invoice-fields';

interface ListData {
  BeginDate: string;
  EndDate: string;
  NumPerPage: number;
  ShowingPage: number;
  DataType?: string;
  Query_Invalid?: string;
  Query_Award?: string;
}

const shape = {
  BeginDate: day.required(),
  EndDate: day.required(),
  NumPerPage: wholeNumber.min(1).max(200).default(200),
  ShowingPage: wholeNumber.min(1).default(1),
  DataType: oneOf(['1']),
  Query_Invalid: oneOf(['0', '1']),
  Query_Award: oneOf(['0', '1']),
};

/** Passing over a filter would give a list that looks right and is not. */
function refuseOtherFilters(data: ListData): void {
  for (const [name, value = '0'] of Object.entries(data)) {
    if (name.startsWith('Query_') && !(name in shape) && value !== '0') {
      throw badInput('本伺服器的查詢條件只支援 Query_Invalid 與 Query_Award。');
    }
  }
}

/** The days' counts say on which days a page lies, so a late page costs no more than the first. */
async function readPage(
  { ecpayInvoices, invoiceTallies }: Tables,
  selection: Selection,
  { NumPerPage: limit, ShowingPage }: ListData,
): Promise<{ count: number; invoices: InvoiceHead[] }> {
  const start = (ShowingPage - 1) * limit;
  let count = 0;
  const spans = (await ecpayInvoices.dayCounts(selection))
    .map((each) => ({ day: each.day, from: count, until: (count += each.count) }))
    .filter(({ from, until }) => until > start && from < start + limit);
  const [latest, earliest] = [spans[0], spans.at(-1)];
  if (!latest || !earliest) return { count, invoices: [] };

  const days: Days = [earliest.day, latest.day];
  const positions = await invoiceTallies.positionsOf(days, {});
  const part = { offset: start - latest.from, limit };
  return { count, invoices: await ecpayInvoices.slice({ ...selection, days }, positions, part) };
}

const list = defineCall<ListData>('readonly', shape, async (asking, data) => {
  refuseOtherFilters(data);
  const selection: Selection = {
    days: [data.BeginDate, data.EndDate],
    onlyVoided: data.Query_Invalid === '1',
    onlyWinners: data.Query_Award === '1',
  };
  const { store } = asking.context;
  const { count, invoices } = await store.snapshot((tables) => readPage(tables, selection, data));
  return {
    TotalCount: count,
    ShowingPage: data.ShowingPage,
    InvoiceData: await describeInvoices(asking, invoices),
  };
});

export const GetIssueList: Call = { ...list, isPlain: true };
