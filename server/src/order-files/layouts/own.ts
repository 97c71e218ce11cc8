import { TEMPLATE_TITLES } from '@einvoice/core/imports/template';
import type { Layout } from './layout';

export const own: Layout = {
  name: 'own',
  signs: Object.values(TEMPLATE_TITLES).slice(0, 4),
  titles: {
    ...Object.fromEntries(
      Object.entries(TEMPLATE_TITLES).map(([field, title]) => [field, [title]]),
    ),
    // Few sellers need these, so the template leaves them out.
    unit: ['單位'],
    amount: ['小計'],
    buyerAddress: ['買方地址'],
    memberId: ['會員編號'],
    customsClearance: ['通關方式'],
    zeroTaxReason: ['零稅率原因'],
    invoiceNumber: ['發票號碼'],
  },
};
