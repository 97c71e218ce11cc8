import { defineTexts } from '../../i18n';

export const outageTexts = defineTexts({
  en: {
    paper: 'Write paper invoices by hand until it is back.',
    paperForOthers: 'Write paper invoices for new sales, but not for the last one.',
    whatToDo: 'What to do',
    title: 'While the server is down',
    network: {
      heading: 'Check this device’s network',
      text: 'If another till still works, issue there. If none does, tell the owner.',
    },
    lastSale: {
      heading: 'No paper invoice for the last sale',
      text: 'It may have an e-invoice already. Note its amount and how to reach the buyer. This screen says what became of it once the server answers.',
    },
    write: {
      heading: 'Write paper invoices',
      text: 'When a machine fails, each sale still needs a uniform invoice, written by hand (統一發票使用辦法 §24-1). Use this period’s booklet, and keep the stubs.',
    },
    afterwards: {
      heading: 'When the server is back',
      text: 'Do not issue those sales again: clear any that is still in this form. Give the stubs to your bookkeeper, who adds them to the return and notes the failure on its list of invoices (明細表).',
    },
  },
  zh: {
    paper: '恢復之前，請改用手開紙本發票。',
    paperForOthers: '新的交易請改用手開紙本發票，但上一筆不要手開。',
    whatToDo: '處理方式',
    title: '伺服器故障時',
    network: {
      heading: '先檢查這台裝置的網路',
      text: '其他收銀機還能用的話，請改用那一台開立；都不能用，請通知負責人。',
    },
    lastSale: {
      heading: '上一筆不要手開',
      text: '它可能已經開出電子發票。請記下金額與客人的聯絡方式，伺服器恢復後，這個畫面會顯示結果。',
    },
    write: {
      heading: '手開紙本發票',
      text: '機器故障時，每筆交易仍應以人工開立統一發票（統一發票使用辦法第 24 條之 1）。請使用本期的發票本，並保留存根聯。',
    },
    afterwards: {
      heading: '伺服器恢復後',
      text: '手開過的交易不要再開一次，還留在畫面上的請清除。存根聯請交給記帳士併入申報，並在明細表註明。',
    },
  },
});
