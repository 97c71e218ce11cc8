import type { Layout } from './layout';

/** Further lines of an invoice repeat its 匯入單號, and leave its other columns empty. */
export const ecpay: Layout = {
  name: 'ecpay',
  signs: ['匯入單號', '自訂編號', '商品名稱', '購買數量', '單價'],
  titles: {
    importNumber: ['匯入單號'],
    orderId: ['自訂編號'],
    memberId: ['客戶編號'],
    buyerTaxId: ['統一編號'],
    buyerName: ['客戶名稱'],
    buyerAddress: ['客戶地址'],
    buyerEmail: ['客戶電子信箱'],
    orderTaxType: ['課稅別'],
    total: ['發票金額'],
    isDonated: ['發票捐贈'],
    donationCode: ['發票捐贈代碼'],
    carrierType: ['載具類別'],
    carrierCode: ['載具編號'],
    isPrinted: ['列印註記'],
    remark: ['備註'],
    taxScheme: ['字軌類別'],
    description: ['商品名稱'],
    quantity: ['購買數量'],
    unit: ['商品單位'],
    unitPrice: ['單價'],
    customsClearance: ['經海註記'],
    zeroTaxReason: ['零稅率原因'],
  },
  carrierTypes: { 0: 'none', 1: 'member', 2: 'citizen', 3: 'mobile' },
  customsMarks: { 0: false, 1: true },
  generalTax: ['07', '7'],
};
