import type { InvoiceRequest, Sale } from '@einvoice/core/api/invoice';
import { acceptSale, type AcceptedSale, type SaleRules } from '@einvoice/core/invoices/sale';
import { inWholeDollars, type StatedLine } from '@einvoice/core/invoices/stated-lines';
import type { SaleExtras } from '../db/column-types';
import type { Settings } from '../settings';
import { readBuyer } from './buyer';
import { badInput, Fault } from './faults';
import { readItem, taxTypeOf } from './items';
import type { SaleData } from './sale-shape';

/** ECPay allows the combinations. `readBuyer` has looked for the member carrier. */
const RULES: SaleRules = { carrierCombinations: true, memberCarrier: true };

function checkKind({ InvType = '07', TaxType, ProductServiceID }: SaleData): void {
  if (Number(InvType) !== 7 || TaxType === '4') {
    throw badInput('本伺服器只開立一般稅額發票（InvType 07），不支援特種稅額。');
  }
  if (ProductServiceID) {
    throw new Fault(1200129, '本伺服器的字軌不分產品服務別，請將 ProductServiceID 留空。');
  }
}

/** Clients fill in a line's tax type whatever the invoice's is, so it counts only on a mixed one. */
function readLines({ Items, TaxType, vat }: SaleData): StatedLine[] {
  return Items.map(readItem).map((line, index) => {
    const taxType = taxTypeOf(TaxType) ?? line.taxType;
    if (!taxType) throw badInput(`TaxType 為 9 時，Items[${index}].ItemTaxType 必須是 1、2 或 3。`);
    // Beside a net price, some clients state the amount with tax and some without.
    return { ...line, taxType, amount: vat === '0' ? undefined : line.amount };
  });
}

function readZeroRating(settings: Settings, data: SaleData): Partial<InvoiceRequest> {
  const { ClearanceMark, ZeroTaxRateReason: zeroTaxReason = settings.zeroTaxReason } = data;
  if (ClearanceMark !== '1' && ClearanceMark !== '2') {
    throw new Fault(5000007, '零稅率發票必須填寫 ClearanceMark：1 非經海關，2 經海關。');
  }
  if (!zeroTaxReason) {
    throw badInput('零稅率發票必須填寫 ZeroTaxRateReason，或在伺服器設定 ZERO_TAX_REASON。');
  }
  return { customsClearance: ClearanceMark === '2', zeroTaxReason };
}

function checkAmounts({ type, totalAmount, taxAmount }: Sale, data: SaleData): void {
  const { SalesAmount, TaxAmount = taxAmount } = data;
  if (SalesAmount !== totalAmount) {
    throw badInput(`SalesAmount 是 ${SalesAmount}，但商品的含稅合計是 ${totalAmount}。`);
  }
  // A consumer's invoice shows no tax.
  if (Math.abs(TaxAmount - taxAmount) > 1 && (type === 'B2B' || TaxAmount !== 0)) {
    throw new Fault(1200137, `TaxAmount 與算出的稅額 ${taxAmount} 相差超過 1 元。`);
  }
}

/** Our sale for ECPay's, with exactly the total that it states, or a fault. */
export function readSale(settings: Settings, data: SaleData): AcceptedSale {
  checkKind(data);
  const lines = readLines(data);
  const request = {
    ...readBuyer(settings, data),
    ...(lines.some(({ taxType }) => taxType === 'zero') && readZeroRating(settings, data)),
    orderId: data.RelateNumber,
    remark: data.InvoiceRemark,
  };
  const isNet = data.vat === '0';
  const priced = (pricesIncludeTax: boolean): AcceptedSale => {
    const items = inWholeDollars(lines, { addTax: isNet && pricesIncludeTax });
    return acceptSale({ ...request, items, pricesIncludeTax }, RULES);
  };
  // A business keeps its net prices, unless rounding their sum before the tax changes the total.
  const net = isNet && request.type === 'B2B' ? priced(false) : null;
  const accepted = net?.sale.totalAmount === data.SalesAmount ? net : priced(true);
  checkAmounts(accepted.sale, data);
  return accepted;
}

/** What to keep for `GetIssue`. */
export function readExtras(data: SaleData): SaleExtras {
  const remarks = data.Items.map(({ ItemRemark = '' }) => ItemRemark);
  return {
    customerId: data.CustomerID,
    phone: data.CustomerPhone,
    isNet: data.vat === '0' || undefined,
    remarks: remarks.some(Boolean) ? remarks : undefined,
  };
}
