import { ISSUER_TITLES, type Layout } from './layout';

/** Each voucher has a newer title and an older one. Shopee's fees never lessen a sale. */
export const shopee: Layout = {
  name: 'shopee',
  signs: ['訂單編號', '商品總價', '商品名稱', '商品活動價格', '數量'],
  titles: {
    orderId: ['訂單編號'],
    status: ['訂單狀態'],
    refund: ['退貨 / 退款狀態'],
    returnedQuantity: ['退貨數量'],
    issuer: ISSUER_TITLES,
    invoiceNumber: ['發票號碼'],
    memberId: ['買家帳號'],
    buyerNote: ['買家備註'],
    description: ['商品名稱'],
    variant: ['商品選項名稱'],
    quantity: ['數量'],
    unitPrice: ['商品活動價格'],
    subtotal: ['商品總價'],
    shipping: ['買家支付運費'],
    discount: ['賣家負擔優惠券', '賣場優惠券'],
    marketplaceDiscount: ['蝦皮負擔優惠券', '優惠券', '蝦幣折抵', '銀行信用卡活動折抵'],
    unsureAmount: ['蝦皮補貼金額', '賣家負擔蝦幣回饋券', '賣家蝦幣回饋券'],
    total: ['買家總支付金額'],
  },
  suggested: ['discount'],
  memberPrefix: 'shopee:',
};
