import { counted } from '@einvoice/core/alerts/definition';
import { defineTexts } from '../../i18n';

export const previewTexts = defineTexts({
  en: {
    total: 'To invoice',
    notYet: 'No number has been drawn yet. ',
    dated: (today: string) => `Invoices bear today’s date, ${today}, not the order’s.`,
    final: ' Once issued, they can only be voided one by one.',
    nothingReady: { title: 'Nothing to issue', text: 'No order is ready. Each one says why.' },
    faulty: (count: string) => ({
      title: `${counted(count, 'faulty order')} will be left out`,
      text: 'Do as each order says, and bring the whole file again. Orders that have an invoice by then are skipped.',
    }),
    differing: (count: string) => ({
      title: `${counted(count, 'order')} skipped for an invoice that says something else`,
      text: 'An order number may have been used twice, or an order has changed since it was invoiced. Look at each of them.',
    }),
    fewNumbers: (left: string, ready: string) => ({
      title: `${counted(left, 'invoice number')} left for ${counted(ready, 'order')}`,
      text: 'The import waits when they run out, and goes on once a track is added.',
    }),
    openTracks: 'Open Tracks',
    voided: (count: string) => ({
      title: `${counted(count, 'order')} with a voided invoice will get a new one`,
      text: 'If the sale was called off, take it out of the file first.',
    }),
    shopee: {
      title: 'Do not invoice orders that Shopee itself invoices',
      text: 'If Shopee issues some for you (代收轉付), take those out of the file first, or the buyer gets two.',
    },

    layouts: {
      own: 'Our template',
      ecpay: 'ECPay’s template',
      ezpay: 'ezPay’s template',
      amego: 'Amego’s template',
      shopee: 'Shopee export',
      shopline: 'Shopline export',
      momo: 'mo店+ export',
      mapped: 'Columns as you matched them',
    },
    recognised: 'Recognised from the file',
    invoiced: (parts: string) => `On the invoice: ${parts}`,
    leftOff: (parts: string) => `Left off: ${parts}`,
    comma: ', ',
    change: 'Change',
    download: 'Download this list',

    issue: (count: string) => `Issue ${counted(count, 'invoice')}`,
    question: (count: string, total: string) => `Issue ${counted(count, 'invoice')} for ${total}?`,
    confirm: 'Issue',
  },
  zh: {
    total: '開立總額',
    notYet: '尚未使用發票號碼。',
    dated: (today) => `發票日期是今天（${today}），不是訂單日期。`,
    final: '開立之後只能逐張作廢。',
    nothingReady: { title: '沒有可開立的訂單', text: '原因請見各筆訂單。' },
    faulty: (count) => ({
      title: `${count} 筆訂單資料有誤，這次不會開立`,
      text: '請依各筆訂單的說明處理，再匯入整個檔案，已開立的訂單會自動略過。',
    }),
    differing: (count) => ({
      title: `${count} 筆訂單與先前開立的發票不符，已略過`,
      text: '可能是訂單編號重複使用，或訂單在開立後有變更，請逐筆確認。',
    }),
    fewNumbers: (left, ready) => ({
      title: `有 ${ready} 筆訂單，但發票號碼只剩 ${left} 個`,
      text: '號碼用完時會暫停，新增字軌後自動繼續。',
    }),
    openTracks: '前往字軌',
    voided: (count) => ({
      title: `${count} 筆訂單的發票曾經作廢，這次會重新開立`,
      text: '如果交易已經取消，請先從檔案中刪除。',
    }),
    shopee: {
      title: '蝦皮已代開發票的訂單，請勿重複開立',
      text: '如有由蝦皮開立的訂單（代收轉付），請先從檔案中刪除，以免買家收到兩張發票。',
    },

    layouts: {
      own: '本系統的範本',
      ecpay: '綠界範本',
      ezpay: 'ezPay 範本',
      amego: '光貿範本',
      shopee: '蝦皮訂單匯出檔',
      shopline: 'SHOPLINE 訂單匯出檔',
      momo: 'mo店+ 訂單匯出檔',
      mapped: '自行對應的欄位',
    },
    recognised: '已自動辨識格式',
    invoiced: (parts) => `列入發票：${parts}`,
    leftOff: (parts) => `不列入：${parts}`,
    comma: '、',
    change: '變更',
    download: '下載這份清單',

    issue: (count) => `開立 ${count} 張發票`,
    question: (count, total) => `開立 ${count} 張發票，共 ${total}？`,
    confirm: '確定開立',
  },
});
