import type { AllowanceLine } from '@einvoice/core/api/allowance';
import { unitPriceOf } from '@einvoice/core/money';
import { taiwanDateTime } from '@einvoice/core/time';
import Joi from 'joi';
import { inDigits } from '../../allowances/number';
import type { Context } from '../../context';
import { oneOf, queryText } from '../../http/shapes';
import { MAX_BODY_BYTES } from '../../http/validation';
import type { AllowanceHead } from '../../store/allowances';
import type { InvoiceHead } from '../../store/invoices/columns';
import { NO_TAX_ID } from '../buyer';
import { day, defineCall, type Answer, type Asking } from '../call';
import { badInput } from '../faults';
import {
  findAllowance,
  findInvoice,
  isDated,
  noSuchAllowance,
  whichAllowance,
  type WhichAllowance,
} from '../find';
import { flag } from '../invoice-fields';
import { TAX_CODES, toItems } from '../items';
import { describeVoid } from './invoice-queries';

const withGrossPrice = (line: AllowanceLine): AllowanceLine => ({
  ...line,
  unitPrice: unitPriceOf(line.amount, line.quantity),
});

/** One that came through this interface has the lines that its client stated. */
async function describe({ store }: Context, invoice: InvoiceHead, id: string): Promise<Answer> {
  const allowance = await store.allowances.get(id);
  const stated = await store.ecpayAllowances.find(id);
  const [taxType = 'taxable', otherType] = new Set(allowance.items.map((line) => line.taxType));
  const lines = stated?.items ?? allowance.items.map(withGrossPrice);
  return {
    IA_Allow_No: inDigits(allowance.number),
    IA_Date: taiwanDateTime(allowance.issuedAt),
    IA_Invoice_No: invoice.number,
    IA_Invoice_Issue_Date: taiwanDateTime(invoice.issuedAt),
    IA_Identifier: invoice.buyerTaxId ?? NO_TAX_ID,
    IIS_Customer_Name: invoice.buyerName ?? '',
    IA_Invalid_Status: flag(allowance.status === 'voided'),
    IA_Upload_Status: flag(allowance.transmission === 'uploaded'),
    IA_Tax_Type: TAX_CODES[otherType ? 'mixed' : taxType],
    IA_Total_Amount: allowance.salesAmount,
    IA_Tax_Amount: allowance.taxAmount,
    IA_Total_Tax_Amount: allowance.totalAmount,
    IA_Send_Mail: stated?.mailTo ?? invoice.buyerEmail ?? '',
    Items: toItems(otherType ? lines : lines.map((line) => ({ ...line, taxType }))),
  };
}

interface Search extends WhichAllowance {
  /** 0 by the allowance's number. 1 and 2 by the invoice's, with the invoice's or the allowance's date. */
  SearchType: string;
  Date?: string;
}

const searchShape = {
  SearchType: oneOf(['0', '1', '2']).required(),
  AllowanceNo: queryText.when('SearchType', { is: '0', then: Joi.required() }),
  InvoiceNo: queryText.when('SearchType', { not: '0', then: Joi.required() }),
  Date: day,
};

async function search(asking: Asking, data: Search): Promise<[InvoiceHead, AllowanceHead[]]> {
  const { SearchType, AllowanceNo, InvoiceNo } = data;
  if (SearchType === '0') {
    const { invoice, allowance } = await findAllowance(asking, { AllowanceNo });
    return [invoice, [allowance]];
  }
  const [InvoiceDate, ownDate] = SearchType === '1' ? [data.Date] : [undefined, data.Date];
  const invoice = await findInvoice(asking, { InvoiceNo, InvoiceDate });
  const allowances = await asking.context.store.allowances.headsOf(invoice.id);
  return [invoice, allowances.filter((each) => isDated(each, ownDate))];
}

const GetAllowanceList = defineCall<Search>('readonly', searchShape, async (asking, data) => {
  const [invoice, allowances] = await search(asking, data);
  if (allowances.length === 0) throw noSuchAllowance();
  const AllowanceInfo: Answer[] = [];
  let bytes = 0;
  for (const { id } of allowances) {
    if (bytes > MAX_BODY_BYTES) throw badInput('折讓明細超過 10 MB，請以 SearchType 0 逐張查詢。');
    const described = await describe(asking.context, invoice, id);
    bytes += Buffer.byteLength(JSON.stringify(described));
    AllowanceInfo.push(described);
  }
  return { AllowanceInfo };
});

const GetAllowanceInvalid = defineCall<WhichAllowance>(
  'readonly',
  whichAllowance,
  async (asking, data) => {
    const { invoice, allowance } = await findAllowance(asking, data);
    return {
      ...(await describeVoid(asking.context, invoice, allowance)),
      AI_Allow_No: inDigits(allowance.number),
      AI_Allow_Date: taiwanDateTime(allowance.issuedAt),
    };
  },
);

export const allowanceQueries = { GetAllowanceList, GetAllowanceInvalid };
