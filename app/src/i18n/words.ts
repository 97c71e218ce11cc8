import { CARRIERS } from '@einvoice/core/invoices/carrier';
import { rocPeriodLabel } from '@einvoice/core/period';
import { messageNames } from '@einvoice/core/transmission/message-kinds';
import { defineTexts, useTexts, type Language } from './texts';

const MONTH_PAIRS = ['Jan–Feb', 'Mar–Apr', 'May–Jun', 'Jul–Aug', 'Sep–Oct', 'Nov–Dec'];

const carrierNames = (language: Language) =>
  Object.fromEntries(
    Object.entries(CARRIERS).map(([type, { name }]) => [type, name[language]]),
  ) as Record<keyof typeof CARRIERS, string>;

const words = defineTexts({
  en: {
    appName: 'E-Invoice',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    done: 'Done',
    all: 'All',
    reason: 'Reason',
    refresh: 'Refresh',
    tryAgain: 'Try again',
    loadMore: 'Load more',
    setup: 'Setup checklist',
    loading: 'Loading',
    exitDemo: 'Exit demo',
    unreachable: 'Server unreachable',
    notCopied: 'It could not be copied. Select it, and copy it by hand.',
    atMost: (length: number) => `Up to ${length} characters`,
    period: (period: string) =>
      `${MONTH_PAIRS[Number(period.slice(4)) / 2 - 1]} ${period.slice(0, 4)}`,
    destination: {
      Sellers: 'Sellers',
      Invoices: 'Invoices',
      Issue: 'Issue',
      DayClose: 'Day’s close',
      Imports: 'Imports',
      Products: 'Products',
      Customers: 'Customers',
      Transmission: 'Transmission',
      Alerts: 'Alerts',
      Allowances: 'Allowances',
      Drafts: 'Drafts',
      Winners: 'Winners',
      Tracks: 'Tracks',
      Period: 'Period',
      Settings: 'Settings',
      More: 'More',
    },
    status: { issued: 'Issued', voided: 'Voided' },
    state: {
      pending: 'Pending',
      taken: 'Taken',
      uploaded: 'Uploaded',
      failed: 'Failed',
      withdrawn: 'Withdrawn',
      abandoned: 'Abandoned',
    },
    voidIs: (state: string) => `Void notice: ${state}`,
    messageType: messageNames('en'),
    invoiceType: { B2C: 'B2C', B2B: 'B2B' },
    taxType: { taxable: 'Taxable', zero: 'Zero-rated', exempt: 'Exempt', mixed: 'Mixed' },
    carrier: { none: 'No carrier', donation: 'Donation', ...carrierNames('en') },
    role: { readonly: 'Read only', cashier: 'Cashier', admin: 'Administrator' },
  },
  zh: {
    appName: '電子發票',
    back: '返回',
    cancel: '取消',
    close: '關閉',
    done: '完成',
    all: '全部',
    reason: '原因',
    refresh: '重新整理',
    tryAgain: '再試一次',
    loadMore: '載入更多',
    setup: '開店設定',
    loading: '載入中',
    exitDemo: '結束示範',
    unreachable: '無法連線到伺服器',
    notCopied: '無法自動複製，請選取後自行複製。',
    atMost: (length) => `最多 ${length} 個字`,
    period: rocPeriodLabel,
    destination: {
      Sellers: '營業人',
      Invoices: '發票',
      Issue: '開立',
      DayClose: '日結',
      Imports: '訂單匯入',
      Products: '商品',
      Customers: '客戶',
      Transmission: '上傳狀態',
      Alerts: '提醒',
      Allowances: '折讓',
      Drafts: '暫存發票',
      Winners: '中獎發票',
      Tracks: '字軌',
      Period: '期別報表',
      Settings: '設定',
      More: '更多',
    },
    status: { issued: '已開立', voided: '已作廢' },
    state: {
      pending: '待上傳',
      taken: '傳送中',
      uploaded: '已上傳',
      failed: '上傳失敗',
      withdrawn: '已撤回',
      abandoned: '已放棄',
    },
    voidIs: (state) => `作廢${state}`,
    messageType: messageNames('zh'),
    invoiceType: { B2C: '一般消費者', B2B: '打統編' },
    taxType: { taxable: '應稅', zero: '零稅率', exempt: '免稅', mixed: '混合稅率' },
    carrier: { none: '無載具', donation: '捐贈', ...carrierNames('zh') },
    role: { readonly: '僅供查詢', cashier: '收銀員', admin: '管理員' },
  },
});

export type Words = typeof words.en;

/** The vocabulary that screens share. Each screen's own texts lie in its folder. */
export const useWords = (): Words => useTexts(words);
