import { ISSUER_TITLES, type Layout } from './layout';

// Both titles go on with a note in brackets.
const [LINE_AMOUNT, TOTAL] = [/^開立發票金額依品項/, /^開立發票金額加總/];

/** The export of mo店+. */
export const momo: Layout = {
  name: 'momo',
  signs: ['訂單編號', '商品名稱', '數量', LINE_AMOUNT, TOTAL],
  titles: {
    orderId: ['訂單編號'],
    status: ['訂單狀態'],
    issuer: ISSUER_TITLES,
    invoiceNumber: ['發票號碼'],
    buyerTaxId: ['發票開立統編'],
    description: ['商品名稱'],
    variant: ['規格1', '規格2'],
    quantity: ['數量'],
    taxType: ['應稅(免稅)'],
    amount: [LINE_AMOUNT],
    shipping: ['客人支付運費'],
    unsureAmount: ['平台補貼運費', '商品滿額免運費'],
    total: [TOTAL],
  },
  statesInvoice: true,
};
