import type { Layout } from './layout';

/** Its values are words, such as B2C, 會員載具 and 應稅. */
export const amego: Layout = {
  name: 'amego',
  signs: ['訂單編號', '載具顯碼', '品名', '數量', '單價(含稅)'],
  titles: {
    orderId: ['訂單編號'],
    type: ['發票類型'],
    carrierType: ['載具'],
    carrierCode: ['載具顯碼'],
    donationCode: ['捐贈對象'],
    buyerTaxId: ['買方統編'],
    buyerName: ['買方名稱'],
    buyerAddress: ['買方地址'],
    buyerEmail: ['買方電子信箱'],
    description: ['品名'],
    taxType: ['課稅別'],
    quantity: ['數量'],
    unitPrice: ['單價(含稅)'],
    amount: ['小計金額(含稅)'],
    remark: [/^總備註/],
    customsClearance: ['通關方式'],
    zeroTaxReason: ['零稅率原因'],
  },
};
