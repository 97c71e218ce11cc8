import type { FieldCode, FieldError } from '@einvoice/core/api/problem';

/** Our fields under ECPay's names. */
const NAMES: Record<string, string> = {
  orderId: 'RelateNumber',
  buyerTaxId: 'CustomerIdentifier',
  buyerName: 'CustomerName',
  buyerAddress: 'CustomerAddr',
  buyerEmail: 'CustomerEmail',
  memberId: 'CustomerID',
  printProof: 'Print',
  donationCode: 'LoveCode',
  carrierType: 'CarrierType',
  carrierCode: 'CarrierNum',
  remark: 'InvoiceRemark',
  reason: 'Reason',
  to: 'NotifyMail',
  items: 'Items',
  description: 'ItemName',
  quantity: 'ItemCount',
  unit: 'ItemWord',
  unitPrice: 'ItemPrice',
  taxType: 'ItemTaxType',
  amount: 'ItemAmount',
};

const CAUSES: Partial<Record<FieldCode, string>> = {
  required: '必須填寫',
  wrong_type: '的型別不對',
  invalid_choice: '不是本伺服器支援的值',
  invalid_format: '的格式不對',
  invalid_character: '含有不能使用的字元',
  too_long: '太長',
  too_many: '的筆數太多',
  too_small: '太小',
  too_large: '太大',
  not_allowed: '不能與其他欄位這樣搭配',
  amount_mismatch: '與數量乘以單價不符',
  total_too_small: '的合計至少要 1 元',
  total_too_large: '的合計太大',
  negative_subtotal: '的折扣大於同一課稅別的金額',
  zero_with_exempt: '不能同時有零稅率與免稅',
  code_not_found: '未在財政部登記',
};

/** Our own explanation, which gives the figures. With only ASCII left, it holds no word that a client acts on. */
export const inEnglish = (message: string): string => `（${message.replace(/[^ -~]/g, '')}）`;

function describe({ field, code, message }: FieldError): string {
  const name = field.replace(/[a-z]+/gi, (part) => NAMES[part] ?? part).replace(/\.(\d+)/, '[$1]');
  return `${name} ${CAUSES[code] ?? '有誤'}${inEnglish(message)}`;
}

export const describeErrors = (errors: FieldError[]): string =>
  errors.slice(0, 3).map(describe).join('；');
