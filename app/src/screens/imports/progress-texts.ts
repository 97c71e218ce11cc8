import { counted } from '@einvoice/core/alerts/definition';
import { defineTexts } from '../../i18n';

export const progressTexts = defineTexts({
  en: {
    soFar: (issued: string, all: string) => `${issued} of ${all} issued`,
    goesOn: 'The server goes on if you leave or close the app.',
    total: 'Total',
    resumes: 'The import goes on by itself once that is mended.',
    open: { Tracks: 'Open Tracks', Alerts: 'Open Alerts' },
    stop: 'Stop',
    stopping: {
      title: 'Stop this import?',
      text: 'The invoices issued so far stay. The other orders are skipped, until you bring the file again.',
    },

    issued: (count: string) => `${counted(count, 'invoice')} issued`,
    stopped: {
      title: 'This import was stopped',
      text: 'Bring the same file again to issue the rest. No order is issued twice.',
    },
    faulty: (count: string) => ({
      title: `${counted(count, 'faulty order')} got no invoice`,
      text: 'Do as each order says, and bring the whole file again. No order is issued twice.',
    }),
    print: {
      title: 'Print those that need paper',
      detail: 'Opens all the invoices that wait to be printed',
    },
    download: 'Download the result',
  },
  zh: {
    soFar: (issued, all) => `已開立 ${issued} 張，共 ${all} 張`,
    goesOn: '離開這一頁或關閉 App，伺服器仍會繼續開立。',
    total: '總計',
    resumes: '問題排除後會自動繼續。',
    open: { Tracks: '前往字軌', Alerts: '查看提醒' },
    stop: '停止',
    stopping: {
      title: '要停止這次匯入嗎？',
      text: '已開立的發票不受影響。其餘訂單會略過，重新匯入同一個檔案即可接著開立。',
    },

    issued: (count) => `已開立 ${count} 張發票`,
    stopped: {
      title: '這次匯入已停止',
      text: '重新匯入同一個檔案即可開立其餘訂單，不會重複開立。',
    },
    faulty: (count) => ({
      title: `${count} 筆訂單資料有誤，沒有開立`,
      text: '請依各筆訂單的說明處理，再匯入整個檔案，不會重複開立。',
    }),
    print: { title: '列印需要紙本的發票', detail: '查看所有待列印的發票' },
    download: '下載結果',
  },
});
