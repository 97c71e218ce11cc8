import { defineTexts } from '../../i18n';

export const checkupTexts = defineTexts({
  en: {
    title: 'Server checkup',
    detail: 'Database, folders, mail and printers, with what to mend',
    again: 'Check again',
    checkedAt: (time: string) => `Checked at ${time}`,
    verdict: { fault: 'Fault', warning: 'Needs a look', ok: 'In order' },
    allSound: 'Nothing needs mending.',
    sound: (count: number) => `${count} in order`,
    footnote:
      'Names in capitals are the server’s settings: restart it after changing one. “cli doctor” on the server makes these checks too, and also checks every invoice against the figures.',
    sellerOnly: 'This covers one seller. A key for all sellers also sees the server’s own checks.',
  },
  zh: {
    title: '伺服器檢查',
    detail: '檢查資料庫、資料夾、郵件與印表機，並說明如何處理',
    again: '重新檢查',
    checkedAt: (time) => `${time} 檢查`,
    verdict: { fault: '異常', warning: '請留意', ok: '正常' },
    allSound: '沒有需要處理的項目。',
    sound: (count) => `${count} 項正常`,
    footnote:
      '大寫的英文名稱是伺服器的設定，修改後須重新啟動。在伺服器上執行「cli doctor」也會做這些檢查，並逐張核對發票與統計數字。',
    sellerOnly: '這裡只列出這個營業人的項目。伺服器本身的項目，須使用可管理所有營業人的金鑰查看。',
  },
});
