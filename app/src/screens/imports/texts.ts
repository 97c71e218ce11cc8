import type { KEPT_DAYS } from '@einvoice/core/imports/limits';
import { formatNumber } from '@einvoice/core/text';
import { defineTexts } from '../../i18n';

export const texts = defineTexts({
  en: {
    purpose:
      'Nothing is issued until you confirm the preview. Orders that already have an invoice are skipped.',
    choose: 'Choose an order file',
    chooseAnother: 'Choose another file',
    onlyLooks: 'This key can only look. Importing takes a cashier’s key.',
    sending: (name: string) => `Sending ${name}…`,
    arrived: 'The file has arrived. Open it under Imports.',
    unanswered: {
      title: 'The server did not answer',
      text: 'If the file shows among the earlier imports, open it there. Otherwise choose it again: no order is issued twice.',
    },
    tooLarge: (megabytes: number) =>
      `This file is larger than ${megabytes} MB. Export fewer days at a time.`,
    emptyFile: 'This file is empty. Export it again.',
    whichFiles: 'Which files work, and our template',
    sources: [
      { name: 'Order exports', files: 'Shopee, Shopline and mo店+' },
      { name: 'Other providers’ templates', files: 'ECPay, ezPay and Amego' },
      { name: 'Any other file', files: 'You match its columns once, and that is remembered.' },
      {
        name: 'Our template',
        files:
          'Rows with one order ID make one invoice, so never use an ID for a second order. Prices include tax, and only the first four columns are required.',
      },
    ],
    template: 'Download our template',
    limits: (rows: number, megabytes: number) =>
      `CSV or XLSX, up to ${formatNumber(rows)} rows and ${megabytes} MB.`,

    earlier: 'Earlier imports',
    none: 'No imports yet',
    gone: 'This import was discarded, or has expired',
    kept: ({ done, unconfirmed }: typeof KEPT_DAYS) =>
      `An import is kept for ${done} days, or ${unconfirmed} if nobody confirms it. Its invoices stay.`,
    unnamed: 'Unnamed file',
    preview: 'Preview',
    standing: {
      reading: 'Reading',
      needs_input: 'Needs an answer',
      previewed: 'Not confirmed',
      nothing_ready: 'Nothing to issue',
      issuing: 'Issuing',
      held_up: 'Held up',
      stopping: 'Stopping',
      stopped: 'Stopped',
      done: 'Done',
      done_in_part: 'Done in part',
      failed: 'Unreadable',
    },
    reading: 'The server is reading the file. You can leave and come back.',
    needsAnswer: 'A question about this file must be answered first',
    nothingIssued: 'Nothing was issued from this file',
    afterFailure: 'Mend the file or export it again, then choose it here.',
    discard: 'Discard',
    discarding: {
      title: 'Discard this import?',
      text: 'Nothing has been issued from it. You can bring the file again at any time.',
    },
  },
  zh: {
    purpose: '預覽並確認之後才會開立。已經開過發票的訂單會自動略過。',
    choose: '選擇訂單檔',
    chooseAnother: '選擇其他檔案',
    onlyLooks: '這組金鑰只能查詢，匯入需要收銀員金鑰。',
    sending: (name) => `正在上傳 ${name}…`,
    arrived: '檔案已上傳，請到「訂單匯入」查看。',
    unanswered: {
      title: '伺服器沒有回應',
      text: '如果匯入紀錄裡已有這個檔案，直接開啟即可；沒有的話請重新選擇，訂單不會重複開立。',
    },
    tooLarge: (megabytes) => `檔案超過 ${megabytes} MB，請縮短日期範圍後分次匯出。`,
    emptyFile: '這是空的檔案，請重新匯出。',
    whichFiles: '支援的檔案與範本',
    sources: [
      { name: '訂單匯出檔', files: '蝦皮、SHOPLINE、mo店+' },
      { name: '加值中心的範本', files: '綠界、ezPay、光貿' },
      { name: '其他檔案', files: '對應一次欄位，之後就會記住。' },
      {
        name: '本系統的範本',
        files:
          '訂單編號相同的列開成一張發票，用過的編號請勿再給其他訂單。單價含稅，只有前四欄必填。',
      },
    ],
    template: '下載範本',
    limits: (rows, megabytes) => `CSV 或 XLSX，最多 ${formatNumber(rows)} 列、${megabytes} MB。`,

    earlier: '匯入紀錄',
    none: '還沒有匯入紀錄',
    gone: '這筆匯入已捨棄或已過期',
    kept: ({ done, unconfirmed }) =>
      `匯入紀錄保留 ${done} 天，未確認的保留 ${unconfirmed} 天。已開立的發票不受影響。`,
    unnamed: '未命名的檔案',
    preview: '匯入預覽',
    standing: {
      reading: '讀取中',
      needs_input: '待補資料',
      previewed: '尚未確認',
      nothing_ready: '沒有可開立的訂單',
      issuing: '開立中',
      held_up: '暫停中',
      stopping: '正在停止',
      stopped: '已停止',
      done: '已完成',
      done_in_part: '部分完成',
      failed: '無法讀取',
    },
    reading: '伺服器正在讀取檔案，可以先離開，稍後再回來。',
    needsAnswer: '這個檔案還需要補充資料',
    nothingIssued: '這個檔案沒有開立任何發票',
    afterFailure: '請修正或重新匯出檔案，再選擇一次。',
    discard: '捨棄',
    discarding: { title: '要捨棄這筆匯入嗎？', text: '尚未開立任何發票，之後隨時可以重新匯入。' },
  },
});
