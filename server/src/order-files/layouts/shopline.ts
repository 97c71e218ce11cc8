import { CURRENCY_TITLES, type Layout } from './layout';

/** The seller picks the export's columns. The total shows when one that holds money is missing. */
export const shopline: Layout = {
  name: 'shopline',
  signs: ['訂單號碼', '訂單合計', '商品名稱', '商品結帳價', '數量'],
  titles: {
    orderId: ['訂單號碼'],
    status: ['訂單狀態'],
    paymentStatus: ['付款狀態'],
    refund: ['已退款金額'],
    invoiceNumber: ['發票號碼'],
    type: ['發票聯式'],
    wish: ['發票類型'],
    carrierCode: ['發票載具'],
    donationCode: ['捐贈碼', '愛心碼'],
    buyerTaxId: ['統一編號'],
    buyerName: ['發票抬頭'],
    customerName: ['顧客'],
    buyerEmail: ['電郵'],
    buyerAddress: ['發票地址'],
    description: ['商品名稱'],
    variant: ['選項'],
    quantity: ['數量'],
    unitPrice: ['商品結帳價'],
    subtotal: ['訂單小計'],
    shipping: ['運費'],
    surcharge: ['附加費', '稅費'],
    discount: ['優惠折扣', '自訂折扣合計'],
    credit: ['折抵購物金', '點數折現'],
    currency: CURRENCY_TITLES,
    total: ['訂單合計'],
  },
};
