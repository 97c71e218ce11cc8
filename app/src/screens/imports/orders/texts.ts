import { counted } from '@einvoice/core/alerts/definition';
import { defineTexts } from '../../../i18n';

export const orderTexts = defineTexts({
  en: {
    orders: 'Orders',
    none: 'No orders here',
    states: { ready: 'Ready', faulty: 'Faulty', skipped: 'Skipped', issued: 'Issued' },
    skipped: {
      invoiced: 'Skipped: already invoiced',
      held: 'Skipped: it has a draft',
      stopped: 'Skipped: the import was stopped',
      cancelled: 'Skipped: cancelled',
      unpaid: 'Skipped: not paid',
      refunded: 'Skipped: refunded',
      marketplace: 'Skipped: the marketplace invoices it',
      invoiced_elsewhere: 'Skipped: invoiced elsewhere',
    },
    voided: (number: string) => `${number} was voided`,
    row: (row: number) => `Row ${row}`,
    noOrderId: 'No order ID',
    goesTo: 'Invoice goes to',
    paper: 'Paper',
    comma: ', ',
    moreLines: (count: string) => `and ${counted(count, 'more line')}`,
    firstLines: (shown: number, all: string) =>
      `These are the first ${shown} of ${all} lines. The total is that of all.`,
    moreFaults: (count: string) => `And ${counted(count, 'more fault')}`,
  },
  zh: {
    orders: '訂單',
    none: '沒有訂單',
    states: { ready: '待開立', faulty: '資料有誤', skipped: '略過', issued: '已開立' },
    skipped: {
      invoiced: '略過：先前已開立',
      held: '略過：已有暫存發票',
      stopped: '略過：匯入已停止',
      cancelled: '略過：訂單已取消',
      unpaid: '略過：尚未付款',
      refunded: '略過：已退款',
      marketplace: '略過：由平台開立',
      invoiced_elsewhere: '略過：已在其他系統開立',
    },
    voided: (number) => `原發票 ${number} 已作廢`,
    row: (row) => `第 ${row} 列`,
    noOrderId: '沒有訂單編號',
    goesTo: '發票形式',
    paper: '紙本',
    comma: '、',
    moreLines: (count) => `另有 ${count} 個品項`,
    firstLines: (shown, all) => `共 ${all} 個品項，這裡只列出前 ${shown} 個，總計包含全部品項。`,
    moreFaults: (count) => `另有 ${count} 個錯誤`,
  },
});
