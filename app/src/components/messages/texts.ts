import { defineTexts } from '../../i18n';

export const texts = defineTexts({
  en: {
    waiting: 'Waiting for an earlier message about this invoice',
    verdictDue: (time: string) => `Confirmation due by ${time}`,
    verdictLate: (time: string) => `Confirmation was due by ${time}`,
    settledBy: (name: string) => `Settled by ${name}: `,
    actionsFor: (reference: string) => `Actions for ${reference}`,
    open: 'Open',
    saveXml: 'Save XML',
  },
  zh: {
    waiting: '等候這張發票的前一筆資料上傳',
    verdictDue: (time) => `預計 ${time} 前收到確認`,
    verdictLate: (time) => `應於 ${time} 前收到確認`,
    settledBy: (name) => `${name} 手動結案：`,
    actionsFor: (reference) => `${reference} 的操作`,
    open: '查看',
    saveXml: '儲存 XML',
  },
});
